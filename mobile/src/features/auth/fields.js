import { LIMITS } from '@household-budget/entities';
import { string } from 'yup';
import { isAddressSettable } from '../../shared/platform/server';
import { TextField } from '../../shared/ui/index.js';
import { readAddress } from './address.js';

export const entranceRules = {
  address: string().test('address', 'Enter your server’s address, such as budget.example.com.', (text) =>
    Boolean(readAddress(text ?? '')),
  ),
  email: string().trim().required('Enter your email.'),
};

export const passwordRule = string().required('Enter your password.');

export const newPasswordRule = string()
  .required('Choose a password.')
  .min(LIMITS.passwordLength, `Use at least ${LIMITS.passwordLength} characters.`);

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false };

export function AddressField() {
  if (!isAddressSettable) return null;
  const hint = 'Whoever set up your family’s server has this.';
  return <TextField name="address" label="Server address" hint={hint} inputMode="url" {...VERBATIM} />;
}

export function EmailField() {
  return <TextField name="email" label="Email" inputMode="email" autoComplete="email" {...VERBATIM} />;
}

export function PasswordField(props) {
  return <TextField name="password" label="Password" secure autoComplete="current-password" {...props} />;
}

export function NewPasswordField(props) {
  const hint = `At least ${LIMITS.passwordLength} characters.`;
  return <PasswordField hint={hint} autoComplete="new-password" submitOnEnter {...props} />;
}
