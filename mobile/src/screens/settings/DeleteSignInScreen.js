import { object } from 'yup';
import { PasswordField, passwordRule } from '../../features/auth/fields.js';
import { useOwnSignIn } from '../../features/auth/hooks.js';
import { ExportEverything } from '../../features/reports/ExportEverything.js';
import { useDirectory } from '../../shared/store/hooks.js';
import { FormScreen, Notice, useConfirm } from '../../shared/ui/index.js';

const schema = object({ password: passwordRule });

export default function DeleteSignInScreen() {
  const { household, activeMembers } = useDirectory();
  const { hasPassword, deleteSignIn } = useOwnSignIn();
  const consequence =
    activeMembers.length > 1
      ? `Your only-me and balance-only accounts are erased for good. What you shared stays in ${household.name}, under your name.`
      : `${household.name} and everything in it are erased for good.`;

  const confirm = useConfirm();
  async function submit({ password }) {
    // With no password to type, one stray tap would otherwise be enough.
    const question = {
      title: 'Delete your sign-in?',
      message: consequence,
      confirmLabel: 'Delete',
      danger: true,
    };
    if (hasPassword || (await confirm(question))) await deleteSignIn(password);
  }

  return (
    <FormScreen
      title="Delete my sign-in"
      initialValues={{ password: '' }}
      schema={hasPassword ? schema : object()}
      onSubmit={submit}
      submitLabel="Delete for good"
      submitVariant="danger"
      confirmLeave={false}
    >
      <ExportEverything subtitle="Keep a copy first" />
      <Notice tone="warning" icon="⚠️">
        {consequence}
      </Notice>
      {hasPassword && <PasswordField />}
    </FormScreen>
  );
}
