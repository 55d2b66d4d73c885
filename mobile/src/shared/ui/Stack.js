import { View } from 'react-native';
import { space } from '../theme/index.js';

/** Children in a column, or side by side with `row`. `gap` names a step of `space`. */
export function Stack({ row, wrap, gap = 'md', align, justify, style, ...props }) {
  const layout = {
    flexDirection: row ? 'row' : 'column',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    gap: space[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View style={[layout, style]} {...props} />;
}
