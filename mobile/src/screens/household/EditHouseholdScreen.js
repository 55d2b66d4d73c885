import { editHousehold } from '../../features/household/api.js';
import { HouseholdFields, householdSchema } from '../../features/household/HouseholdFields.js';
import { useDirectory, useStoreAction } from '../../shared/store/hooks.js';
import { FormScreen } from '../../shared/ui/index.js';

export default function EditHouseholdScreen({ navigation }) {
  const { name, baseCurrency } = useDirectory().household;
  const edit = useStoreAction(editHousehold);
  const submit = (values) => edit(values).then(navigation.goBack);
  return (
    <FormScreen
      title="Household"
      initialValues={{ name, baseCurrency }}
      schema={householdSchema}
      onSubmit={submit}
    >
      <HouseholdFields />
    </FormScreen>
  );
}
