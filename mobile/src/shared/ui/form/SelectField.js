import { Select } from '../../platform/Select';
import { useInputBox } from '../Input.js';
import { Field } from './Field.js';
import { useFormField } from './FormContext.js';

/** One of a short list of options, in the system's own control. Values may be of any type. */
export function SelectField({ name, label, grow, options }) {
  const { value, setValue, error } = useFormField(name);
  const box = useInputBox(error);
  const chosen = options.some((option) => option.value === value);
  const items = chosen ? options : [{ value, label: 'Choose…' }, ...options];
  return (
    <Field {...{ label, error, grow }}>
      <Select
        label={label}
        labels={items.map((item) => item.label)}
        index={items.findIndex((item) => item.value === value)}
        onChange={(index) => setValue(items[index].value)}
        style={box}
      />
    </Field>
  );
}
