import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { BudgetFields } from '../../features/budgets/BudgetFields.js';
import { useMayKeep } from '../../features/budgets/hooks.js';
import { useSaveBudget } from '../../features/budgets/useSaveBudget.js';
import { blankBudget, budgetSchema, valuesOf } from '../../features/budgets/values.js';
import { newId } from '../../shared/store/changes.js';
import { useDirectory } from '../../shared/store/hooks.js';
import { NewOrSaved } from '../../shared/store/NewOrSaved.js';
import { FormScreen, Interlude } from '../../shared/ui/index.js';
import { useToday } from '../../shared/useToday.js';

function BudgetForm({ saved }) {
  const [navigation, { household }] = [useNavigation(), useDirectory()];
  const [today, mayKeep] = [useToday(), useMayKeep()];
  const save = useSaveBudget(saved, today);
  const [initialValues] = useState(() => {
    const visibility = mayKeep({ visibility: 'shared' }) ? 'shared' : 'private';
    return valuesOf(
      saved ?? blankBudget({ id: newId(), currency: household.baseCurrency, visibility }, today),
      today,
    );
  });
  if (!mayKeep(initialValues)) {
    return (
      <Interlude
        icon="👀"
        title="Your role cannot change this"
        message="The owner and admins manage shared budgets."
      />
    );
  }

  async function submit(values) {
    const id = await save(values);
    if (id === values.id) navigation.goBack();
    else if (id) navigation.popTo('Budget', { id });
  }

  return (
    <FormScreen
      title={saved ? 'Edit budget' : 'New budget'}
      schema={budgetSchema}
      initialValues={initialValues}
      saved={saved}
      valuesOf={(budget) => valuesOf(budget, today)}
      onSubmit={submit}
    >
      <BudgetFields saved={saved} today={today} />
    </FormScreen>
  );
}

export default function BudgetFormScreen({ route }) {
  return (
    <NewOrSaved type="budget" id={route.params?.id} noun="budget">
      {(saved) => <BudgetForm saved={saved} />}
    </NewOrSaved>
  );
}
