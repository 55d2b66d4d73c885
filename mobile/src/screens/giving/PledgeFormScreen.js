import { isManager, isViewer } from '@household-budget/entities';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useGivingRange } from '../../features/giving/hooks.js';
import { PledgeFields } from '../../features/giving/PledgeFields.js';
import { pledgeOf, pledgeSchema, pledgeValuesOf } from '../../features/giving/pledgeValues.js';
import { newId, saveWithVisibility } from '../../shared/store/changes.js';
import { useDirectory, useStoreAction } from '../../shared/store/hooks.js';
import { NewOrSaved } from '../../shared/store/NewOrSaved.js';
import { FormScreen, Interlude } from '../../shared/ui/index.js';

const blankPledge = ({ me, household }, year) => ({
  id: newId(),
  name: '',
  currency: household.baseCurrency,
  visibility: isManager(me) ? 'shared' : 'private',
  start: year.from,
  end: year.to,
  categoryIds: [],
  incomeCategoryIds: [],
});

function PledgeForm({ saved }) {
  const [navigation, directory, year] = [useNavigation(), useDirectory(), useGivingRange()];
  const save = useStoreAction(saveWithVisibility);
  const [initialValues] = useState(() => pledgeValuesOf(saved ?? blankPledge(directory, year)));
  if (isViewer(directory.me)) return <Interlude icon="👁️" title="Viewers do not make pledges" />;
  return (
    <FormScreen
      title={saved ? 'Edit pledge' : 'New pledge'}
      initialValues={initialValues}
      saved={saved}
      valuesOf={pledgeValuesOf}
      schema={pledgeSchema}
      onSubmit={(values) => save('pledge', pledgeOf(values), saved).then(navigation.goBack)}
    >
      <PledgeFields saved={saved} />
    </FormScreen>
  );
}

export default function PledgeFormScreen({ route }) {
  return (
    <NewOrSaved type="pledge" id={route.params?.id} noun="pledge">
      {(saved) => <PledgeForm saved={saved} />}
    </NewOrSaved>
  );
}
