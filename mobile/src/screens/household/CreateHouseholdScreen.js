import { isCurrency } from '@household-budget/entities';
import { createHousehold } from '../../features/household/api.js';
import { HouseholdFields, householdSchema } from '../../features/household/HouseholdFields.js';
import { localCurrency } from '../../shared/platform/locale';
import { useStoreAction } from '../../shared/store/hooks.js';
import { FormScreen } from '../../shared/ui/index.js';

const INITIAL_VALUES = { name: '', baseCurrency: isCurrency(localCurrency) ? localCurrency : 'USD' };

export default function CreateHouseholdScreen() {
  const create = useStoreAction(createHousehold);
  return (
    <FormScreen
      title="New household"
      initialValues={INITIAL_VALUES}
      schema={householdSchema}
      onSubmit={(values) => create(values)}
      submitLabel="Create household"
      confirmLeave={false}
    >
      <HouseholdFields />
    </FormScreen>
  );
}
