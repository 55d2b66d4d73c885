import { StyleSheet, View } from 'react-native';
import { space } from '../theme/index.js';

/** Children in a column, or side by side with `row`. `gap` names a step of `space`. */
export function Stack({ row, wrap, gap = 'md', align, justify, style, ...props }) {
  const placing = (align || justify) && { alignItems: align, justifyContent: justify };
  return <View style={[row && styles.row, wrap && styles.wrap, gaps[gap], placing, style]} {...props} />;
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, wrap: { flexWrap: 'wrap' } });

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);
