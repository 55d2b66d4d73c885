import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { saveBill } from '../../features/bills/api.js';
import { BillFields } from '../../features/bills/BillFields.js';
import { accountsToPlanOn, billOf, schemaOf, valuesOf } from '../../features/bills/values.js';
import { today } from '../../shared/format.js';
import { newId } from '../../shared/store/changes.js';
import { useDirectory, useStoreAction } from '../../shared/store/hooks.js';
import { NewOrSaved } from '../../shared/store/NewOrSaved.js';
import { FormScreen, Interlude } from '../../shared/ui/index.js';

function BillForm({ saved }) {
  const [navigation, directory, save] = [useNavigation(), useDirectory(), useStoreAction(saveBill)];
  const [account] = accountsToPlanOn(directory, saved?.accountId);
  const [blank] = useState(() => ({ id: newId(), accountId: account?.id, dueDate: today() }));
  const [initialValues] = useState(() => valuesOf(saved ?? blank));

  if (!account) {
    return (
      <Interlude
        icon="🏦"
        title="You need an account to plan on"
        message="Add one of your own, or ask an admin to plan this on a shared account."
        action={{ label: 'Add account', onPress: () => navigation.replace('NewAccount') }}
      />
    );
  }

  async function submit(values) {
    await save(billOf(values, saved ?? blank, directory.find), saved);
    navigation.goBack();
  }

  return (
    <FormScreen
      title={saved ? 'Edit planned payment' : 'New planned payment'}
      initialValues={initialValues}
      saved={saved}
      valuesOf={valuesOf}
      schema={schemaOf(directory.find)}
      onSubmit={submit}
    >
      <BillFields />
    </FormScreen>
  );
}

export default function BillFormScreen({ route }) {
  return (
    <NewOrSaved type="plannedPayment" id={route.params?.id} noun="planned payment">
      {(saved) => <BillForm saved={saved} />}
    </NewOrSaved>
  );
}
