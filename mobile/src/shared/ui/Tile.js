import { StyleSheet, View } from 'react-native';
import { radius, space, useTheme } from '../theme/index.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';
import { useRoom } from './Room.js';

/** Four tiles to a row, or two when the text is large. */
export function TileGrid({ children }) {
  return <View style={styles.grid}>{children}</View>;
}

export function Tile({ icon, label, tone = 'primary', onPress }) {
  const { colors } = useTheme();
  const { scale, width } = useRoom();
  const layout = { flexBasis: scale > 1.2 ? '45%' : '22%', backgroundColor: colors[tone].fill };
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.tile, layout]}>
      <Icon name={icon} size={26} tone="onFill" />
      <Text variant={width < 360 ? 'small' : 'label'} tone="onFill" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
});
