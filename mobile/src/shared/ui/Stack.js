import { StyleSheet, View } from 'react-native';
import { space } from '../theme/index.js';
import { useRoom } from './Room.js';

/** Children in a column, or side by side with `row`, which wraps by default when cramped. `gap` names a step of `space`. */
export function Stack({ row, wrap, gap = 'md', align, justify, style, ...props }) {
  const { isCramped } = useRoom();
  const wraps = row && (wrap ?? isCramped);
  const placing = (align || justify) && { alignItems: align, justifyContent: justify };
  return <View style={[row && styles.row, wraps && styles.wrap, gaps[gap], placing, style]} {...props} />;
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, wrap: { flexWrap: 'wrap' } });

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);
