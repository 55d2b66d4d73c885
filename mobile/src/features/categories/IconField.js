import { StyleSheet } from 'react-native';
import { radius, size, useTheme } from '../../shared/theme/index.js';
import { Field, Icon, Stack, Touchable, useFormField } from '../../shared/ui/index.js';

const ICONS = '🛒 🍽️ ☕ ⛽ 🚗 🚌 🏠 💡 📱 🛠️ 💊 👕 🎓 🧸 🐾 🎁 🎬 ⚽ ✈️ 📚 🌱 💇 💝 🙏 💼 💰 📈 🧾'.split(
  ' ',
);

export function IconField() {
  const { colors } = useTheme();
  const { value, setValue } = useFormField('icon');
  const chosen = { backgroundColor: colors.primary.tint, borderColor: colors.primary.text };
  return (
    <Field label="Icon">
      <Stack row wrap gap="xs" role="radiogroup" aria-label="Icon">
        {[...new Set([...ICONS, value].filter(Boolean))].map((icon) => (
          <Touchable
            key={icon}
            role="radio"
            aria-label={icon}
            aria-checked={icon === value}
            onPress={() => setValue(icon)}
            style={[styles.choice, icon === value && chosen]}
          >
            <Icon name={icon} size={24} />
          </Touchable>
        ))}
      </Stack>
    </Field>
  );
}

const styles = StyleSheet.create({
  choice: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.round,
  },
});
