import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme/index.js';
import { Icon } from '../Icon.js';
import { useInputBox } from '../Input.js';
import { PickerSheet } from '../PickerSheet.js';
import { Text } from '../Text.js';
import { Touchable } from '../Touchable.js';
import { Field } from './Field.js';
import { useFormField } from './FormContext.js';

/** One of a long list of options, chosen in a searchable sheet. */
export function PickerField({
  name,
  label,
  hint,
  action,
  grow,
  options,
  placeholder = 'Choose…',
  disabled,
  onChange,
}) {
  const { value, setValue, error } = useFormField(name, null, onChange);
  const [picking, setPicking] = useState(false);
  const box = useInputBox(error);
  const chosen = options.find((option) => option.value === value);
  const shown = chosen?.label ?? placeholder;

  return (
    <Field {...{ label, hint, error, action, grow }}>
      <Touchable
        aria-label={`${label}: ${shown}`}
        disabled={disabled}
        onPress={() => setPicking(true)}
        style={[box, styles.box]}
      >
        {Boolean(chosen?.icon) && <Icon name={chosen.icon} />}
        <Text tone={chosen ? undefined : 'muted'} numberOfLines={2} style={styles.value}>
          {shown}
        </Text>
        <Icon name="down" size={16} tone="muted" />
      </Touchable>
      {picking && (
        <PickerSheet
          title={label}
          {...{ options, value }}
          onChange={setValue}
          onClose={() => setPicking(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  value: { flex: 1 },
});
