import { string } from 'yup';
import { EntranceForm } from '../../features/auth/EntranceForm.js';
import { NewPasswordField, newPasswordRule } from '../../features/auth/fields.js';
import { useEntrance } from '../../features/auth/hooks.js';
import { SocialButtons } from '../../features/auth/SocialButtons.js';
import { TextField } from '../../shared/ui/index.js';

const rules = { displayName: string().trim().required('Enter your name.'), password: newPasswordRule };

export default function SignUpScreen() {
  const { signUp } = useEntrance();
  return (
    <EntranceForm title="Sign up" rules={rules} onSubmit={signUp} submitLabel="Sign up">
      <TextField
        name="displayName"
        label="Your name"
        hint="Your family sees this."
        autoComplete="given-name"
      />
      <NewPasswordField />
      <SocialButtons />
    </EntranceForm>
  );
}
