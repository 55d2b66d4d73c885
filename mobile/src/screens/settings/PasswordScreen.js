import { object } from 'yup';
import {
  NewPasswordField,
  newPasswordRule,
  PasswordField,
  passwordRule,
} from '../../features/auth/fields.js';
import { useOwnSignIn } from '../../features/auth/hooks.js';
import { FormScreen, Notice } from '../../shared/ui/index.js';

const schema = object({ password: passwordRule, newPassword: newPasswordRule });

export default function PasswordScreen() {
  const { hasPassword, changePassword } = useOwnSignIn();
  return (
    <FormScreen
      title={hasPassword ? 'Change password' : 'Set a password'}
      initialValues={{ password: '', newPassword: '' }}
      schema={hasPassword ? schema : schema.omit(['password'])}
      onSubmit={changePassword}
      confirmLeave={false}
    >
      {hasPassword && <PasswordField label="Current password" />}
      <NewPasswordField name="newPassword" label="New password" />
      <Notice icon="🔑">Your other devices are signed out, and you get a new recovery code.</Notice>
    </FormScreen>
  );
}
