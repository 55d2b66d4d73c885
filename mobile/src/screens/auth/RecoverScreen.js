import { object, string } from 'yup';
import {
  AddressField,
  EmailField,
  entranceRules,
  NewPasswordField,
  newPasswordRule,
} from '../../features/auth/fields.js';
import { useEntrance } from '../../features/auth/hooks.js';
import { FormScreen, Notice, TextField } from '../../shared/ui/index.js';

const schema = object({
  ...entranceRules,
  recoveryCode: string().trim().required('Enter your recovery code.'),
  password: newPasswordRule,
});

export default function RecoverScreen() {
  const { address, recover } = useEntrance();
  return (
    <FormScreen
      title="Forgotten password"
      initialValues={{ address, email: '', recoveryCode: '', password: '' }}
      schema={schema}
      onSubmit={recover}
      confirmLeave={false}
      submitLabel="Set password"
    >
      <Notice icon="🔑">
        Use the code that you were shown when you signed up. Your other devices are signed out.
      </Notice>
      <AddressField />
      <EmailField />
      <TextField name="recoveryCode" label="Recovery code" autoCapitalize="characters" autoCorrect={false} />
      <NewPasswordField label="New password" />
    </FormScreen>
  );
}
