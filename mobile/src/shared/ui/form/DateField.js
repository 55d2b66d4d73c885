import { DatePicker } from '../../platform/DatePicker';
import { useInputBox } from '../Input.js';
import { Field } from './Field.js';
import { useFormField } from './FormContext.js';

/** Holds a day, or null. An `optional` one can be cleared. */
export function DateField({ name, label, hint, grow, optional }) {
  const { value, setValue, error } = useFormField(name);
  const box = useInputBox(error);
  const clear = optional && value ? { label: 'Clear', onPress: () => setValue(null) } : null;
  return (
    <Field {...{ label, hint, error, grow }} action={clear}>
      <DatePicker
        {...{ label, value }}
        placeholder={optional ? 'None' : 'Choose a day'}
        onChange={setValue}
        style={box}
      />
    </Field>
  );
}
