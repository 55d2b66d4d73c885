import { Chips } from '../Chips.js';
import { Field } from './Field.js';
import { useFormField } from './FormContext.js';

export function ChipsField({ name, label, hint, action, limit = 6, onChange, ...props }) {
  const { value, setValue, error } = useFormField(name, null, onChange);
  return (
    <Field {...{ label, hint, error, action }}>
      <Chips {...{ label, value, limit }} onChange={setValue} {...props} />
    </Field>
  );
}
