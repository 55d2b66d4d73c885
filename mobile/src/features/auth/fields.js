import { LIMITS } from '@household-budget/entities';
import { string } from 'yup';
import { TextField } from '../../shared/ui/index.js';

export const passwordRule = string().required('Enter your password.');

export const newPasswordRule = string()
  .required('Choose a password.')
  .min(LIMITS.passwordLength, `Use at least ${LIMITS.passwordLength} characters.`);

export function PasswordField(props) {
  return <TextField name="password" label="Password" secure autoComplete="current-password" {...props} />;
}

export function NewPasswordField(props) {
  const hint = `At least ${LIMITS.passwordLength} characters.`;
  return <PasswordField hint={hint} autoComplete="new-password" submitOnEnter {...props} />;
}
