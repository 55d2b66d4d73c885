import { isOpen, isViewer } from '@household-budget/entities';
import { useState } from 'react';
import { AccountFields } from '../../features/accounts/AccountFields.js';
import { useSaveAccount } from '../../features/accounts/useSaveAccount.js';
import { accountOf, accountSchema, valuesOf } from '../../features/accounts/values.js';
import { newId } from '../../shared/store/changes.js';
import { useDirectory } from '../../shared/store/hooks.js';
import { FormScreen, Missing } from '../../shared/ui/index.js';

export default function AccountFormScreen({ navigation, route }) {
  const { me, household, accounts } = useDirectory();
  const save = useSaveAccount();
  const editedId = route.params?.id;
  const saved = accounts.find((account) => account.id === editedId && isOpen(account, me));
  const [initialValues] = useState(() => {
    const visibility = isViewer(me) ? 'private' : 'shared';
    return valuesOf(
      saved ?? { id: newId(), name: '', type: 'bank', currency: household.baseCurrency, visibility },
    );
  });
  if (editedId && !saved) return <Missing noun="account" />;

  async function submit(values) {
    const id = await save(accountOf(values), saved);
    // A viewer adds entries only from their own account's screen, so that is where they go.
    if (id && (id !== values.id || (isViewer(me) && !saved))) navigation.replace('Account', { id });
    else if (id) navigation.goBack();
  }

  return (
    <FormScreen
      title={saved ? 'Edit account' : 'New account'}
      initialValues={initialValues}
      saved={saved}
      valuesOf={valuesOf}
      schema={accountSchema}
      onSubmit={submit}
    >
      <AccountFields saved={saved} />
    </FormScreen>
  );
}
