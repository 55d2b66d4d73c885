import { Segmented } from '../Segmented.js';
import { Field } from './Field.js';
import { useFormField } from './FormContext.js';

export function SegmentedField({ name, label, hideLabel, hint, options, onChange }) {
  const { value, setValue, error } = useFormField(name, null, onChange);
  return (
    <Field label={!hideLabel && label} {...{ hint, error }}>
      <Segmented {...{ label, options, value }} onChange={setValue} />
    </Field>
  );
}
