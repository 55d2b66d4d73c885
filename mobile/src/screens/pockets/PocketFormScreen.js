import { isViewer } from '@household-budget/entities';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { object, string } from 'yup';
import { FirstAccount } from '../../features/accounts/FirstAccount.js';
import { accountOption } from '../../features/accounts/labels.js';
import { accountsForPockets } from '../../features/pockets/choices.js';
import { newId, put } from '../../shared/store/changes.js';
import { useDirectory, useRecord, useStore } from '../../shared/store/hooks.js';
import {
  AmountField,
  amountSchema,
  amountText,
  ChipsField,
  DateField,
  FormScreen,
  Found,
  Interlude,
  Notice,
  readAmount,
  Screen,
  TextField,
} from '../../shared/ui/index.js';

const valuesOf = ({ id, name, accountId, target, targetDate = null }) => ({
  id,
  name,
  accountId,
  target: amountText(target),
  targetDate,
});

function PocketForm({ saved, accounts, accountId }) {
  const [navigation, store, { find, household }] = [useNavigation(), useStore(), useDirectory()];
  const [initialValues] = useState(() => valuesOf(saved ?? { id: newId(), name: '', accountId }));
  const currencyOf = (values) => (find(values.accountId) ?? accounts[0])?.currency;
  const schema = object({
    name: string().trim().required('Enter a name.'),
    target: amountSchema(currencyOf, { optional: true }),
  });

  async function submit(values) {
    const pocket = { ...values, target: readAmount(values.target, currencyOf(values)) };
    await store.save([put('pocket', pocket)], { label: `Pocket ${pocket.name}` });
    if (saved) navigation.goBack();
    else navigation.replace('Pocket', { id: pocket.id });
  }

  return (
    <FormScreen
      title={saved ? 'Edit pocket' : 'New pocket'}
      {...{ initialValues, saved, valuesOf, schema }}
      onSubmit={submit}
    >
      {({ values }) => (
        <>
          <TextField name="name" label="Name" placeholder="Holiday" autoFocus={!saved} />
          {!saved && <ChipsField name="accountId" label="Account" options={accounts.map(accountOption)} />}
          <AmountField name="target" label="Goal" hint="Optional" currency={currencyOf(values)} />
          <DateField name="targetDate" label="Goal date" optional />
          {find(values.accountId)?.visibility === 'shared' ? (
            <Notice icon="👥">{`Everyone in ${household.name} will see this pocket.`}</Notice>
          ) : (
            <Notice icon="🔒">Only you will see this pocket.</Notice>
          )}
        </>
      )}
    </FormScreen>
  );
}

export default function PocketFormScreen({ route }) {
  const { id, accountId } = route.params ?? {};
  const directory = useDirectory();
  const query = useRecord('pocket', id);
  const accounts = accountsForPockets(directory);

  if (id) {
    return (
      <Found query={query} noun="pocket">
        {(saved) => <PocketForm saved={saved} accounts={accounts} />}
      </Found>
    );
  }
  const account = accounts.find((each) => each.id === accountId) ?? accounts[0];
  if (account) return <PocketForm accounts={accounts} accountId={account.id} />;
  if (isViewer(directory.me)) return <Interlude icon="👁️" title="Viewers do not add pockets" />;
  return (
    <Screen title="New pocket">
      <FirstAccount />
    </Screen>
  );
}
