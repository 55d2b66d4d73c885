import { Button } from '../Button.js';
import { useForm } from './FormContext.js';

/** `intent` reaches `onSubmit` as `form.intent`, to tell one submit button from another. */
export function SubmitButton({ label = 'Save', intent, ...props }) {
  const { submit } = useForm();
  return <Button label={label} onPress={() => submit(intent)} {...props} />;
}
