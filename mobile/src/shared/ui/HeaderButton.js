import { StyleSheet } from 'react-native';
import { space } from '../theme/index.js';
import { Button } from './Button.js';
import { BarRoom } from './Room.js';

/** For the navigation bar: a word, or an icon that is read out as `label`. The bar does not grow with the text. */
export function HeaderButton({ icon, ...props }) {
  return (
    <BarRoom largest={1.2}>
      <Button variant="link" icon={icon} iconOnly={Boolean(icon)} style={!icon && styles.word} {...props} />
    </BarRoom>
  );
}

const styles = StyleSheet.create({ word: { flexShrink: 1, paddingHorizontal: space.md } });
