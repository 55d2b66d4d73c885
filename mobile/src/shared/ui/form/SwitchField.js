import { Switch } from '../Switch.js';
import { Field } from './Field.js';
import { useFormField } from './FormContext.js';

export function SwitchField({ name, onChange, ...props }) {
  const { value, setValue, error } = useFormField(name, null, onChange);
  return (
    <Field error={error}>
      <Switch value={value} onChange={setValue} {...props} />
    </Field>
  );
}
