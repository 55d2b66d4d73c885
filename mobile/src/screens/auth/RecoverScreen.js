import { string } from 'yup';
import { EntranceForm } from '../../features/auth/EntranceForm.js';
import { NewPasswordField, newPasswordRule } from '../../features/auth/fields.js';
import { useEntrance } from '../../features/auth/hooks.js';
import { Notice, TextField } from '../../shared/ui/index.js';

const rules = {
  recoveryCode: string().trim().required('Enter your recovery code.'),
  password: newPasswordRule,
};

export default function RecoverScreen() {
  const { recover } = useEntrance();
  const intro = (
    <Notice icon="🔑">
      Use the code that you were shown when you signed up. Your other devices are signed out.
    </Notice>
  );
  return (
    <EntranceForm
      title="Forgotten password"
      intro={intro}
      rules={rules}
      onSubmit={recover}
      submitLabel="Set password"
    >
      <TextField name="recoveryCode" label="Recovery code" autoCapitalize="characters" autoCorrect={false} />
      <NewPasswordField label="New password" />
    </EntranceForm>
  );
}
