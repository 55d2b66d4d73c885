import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { object, string } from 'yup';
import { LIST_VISIBILITIES } from '../../features/shopping/labels.js';
import { newId, saveWithVisibility } from '../../shared/store/changes.js';
import { useDirectory, useStore } from '../../shared/store/hooks.js';
import { NewOrSaved } from '../../shared/store/NewOrSaved.js';
import { CurrencyField, FormScreen, Notice, SegmentedField, TextField } from '../../shared/ui/index.js';

const schema = object({ name: string().trim().required('Enter a name.') });

const VISIBILITIES = Object.entries(LIST_VISIBILITIES).map(([value, { label }]) => ({ value, label }));

function ListForm({ saved }) {
  const [navigation, store, { me, household, accounts }] = [useNavigation(), useStore(), useDirectory()];
  const [initialValues] = useState(
    () => saved ?? { id: newId(), name: '', visibility: 'shared', currency: household.baseCurrency },
  );
  const currencies = [...new Set([household.baseCurrency, ...accounts.map(({ currency }) => currency)])];

  async function submit(list) {
    await saveWithVisibility(store, 'shoppingList', list, saved);
    if (saved) navigation.goBack();
    else navigation.replace('ShoppingList', { id: list.id });
  }

  return (
    <FormScreen
      title={saved ? 'Edit list' : 'New list'}
      {...{ initialValues, saved, schema }}
      valuesOf={(list) => list}
      onSubmit={submit}
    >
      {({ values: { visibility } }) => (
        <>
          <TextField name="name" label="Name" placeholder="Groceries" autoFocus={!saved} />
          {(!saved || saved.ownerMemberId === me.id) && (
            <SegmentedField name="visibility" label="Who sees it" options={VISIBILITIES} />
          )}
          <Notice icon={LIST_VISIBILITIES[visibility].icon}>{LIST_VISIBILITIES[visibility].meaning}</Notice>
          {!saved && <CurrencyField name="currency" label="Currency" preferred={currencies} />}
        </>
      )}
    </FormScreen>
  );
}

export default function ShoppingListFormScreen({ route }) {
  return (
    <NewOrSaved type="shoppingList" id={route.params?.id} noun="list">
      {(saved) => <ListForm saved={saved} />}
    </NewOrSaved>
  );
}
