import { useState } from 'react';
import { BudgetList, FinishedBudgets } from '../../features/budgets/BudgetList.js';
import { useMayKeep } from '../../features/budgets/hooks.js';
import { Button, Disclosure, Screen, Segmented } from '../../shared/ui/index.js';

const SCOPES = [
  { value: null, label: 'All' },
  { value: 'household', label: 'Household' },
  { value: 'member', label: 'Member' },
  { value: 'category', label: 'Category' },
];

export default function BudgetsScreen({ navigation }) {
  const [scope, setScope] = useState(null);
  const mayAdd = useMayKeep()({ visibility: 'private' });
  const add = <Button label="Add budget" onPress={() => navigation.navigate('NewBudget')} />;
  return (
    <Screen title="Budgets" footer={mayAdd && add}>
      <Segmented label="Scope" options={SCOPES} value={scope} onChange={setScope} />
      <BudgetList scope={scope} />
      <Disclosure label="Ended and archived">
        <FinishedBudgets scope={scope} />
      </Disclosure>
    </Screen>
  );
}
