import { StyleSheet, View } from 'react-native';
import { radius, size, space, useTheme } from '../theme/index.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

export function Segmented({ label, options, value, onChange }) {
  const { colors } = useTheme();
  const raised = { backgroundColor: colors.raised, borderColor: colors.outline, boxShadow: colors.shadow };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.neutral.tint }]}
    >
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, selected && raised]}
          >
            <Text variant="strong" tone={selected ? 'primary' : 'muted'} align="center" style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: 2, borderRadius: radius.control + 2 },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    minWidth: size.target,
    minHeight: size.target,
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.control,
  },
  label: { fontSize: 15 },
});
