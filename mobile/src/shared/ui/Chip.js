import { StyleSheet } from 'react-native';
import { size, space, useTheme } from '../theme/index.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

export function Chip({ label, icon, selected, ...props }) {
  const { colors } = useTheme();
  const tone = selected ? 'primary' : 'neutral';
  const surface = selected
    ? { backgroundColor: colors.primary.tint, borderColor: colors.primary.text }
    : { backgroundColor: colors.raised, borderColor: colors.outline };
  return (
    <Touchable aria-label={label} style={[styles.chip, surface, selected && styles.selected]} {...props}>
      {Boolean(icon) && <Icon name={icon} size={17} tone={tone} />}
      <Text tone={tone} numberOfLines={2} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minWidth: size.target,
    minHeight: size.target,
    maxWidth: '100%',
    paddingHorizontal: space.md + 1,
    borderWidth: 1,
    borderRadius: size.target / 2,
  },
  // A heavier outline in the same width, so that choosing a chip moves none of the others.
  selected: { borderWidth: 2, paddingHorizontal: space.md },
  label: { flexShrink: 1, fontSize: 15, fontWeight: '500' },
});
