import { object, string } from 'yup';
import {
  AddressField,
  EmailField,
  entranceRules,
  NewPasswordField,
  newPasswordRule,
} from '../../features/auth/fields.js';
import { useEntrance } from '../../features/auth/hooks.js';
import { SocialButtons } from '../../features/auth/SocialButtons.js';
import { FormScreen, TextField } from '../../shared/ui/index.js';

const schema = object({
  ...entranceRules,
  displayName: string().trim().required('Enter your name.'),
  password: newPasswordRule,
});

export default function SignUpScreen() {
  const { address, signUp } = useEntrance();
  return (
    <FormScreen
      title="Sign up"
      initialValues={{ address, displayName: '', email: '', password: '' }}
      schema={schema}
      onSubmit={signUp}
      confirmLeave={false}
      submitLabel="Sign up"
    >
      <AddressField />
      <TextField
        name="displayName"
        label="Your name"
        hint="Your family sees this."
        autoComplete="given-name"
      />
      <EmailField />
      <NewPasswordField />
      <SocialButtons />
    </FormScreen>
  );
}
