import { isViewer, mayManageAccount } from '@household-budget/entities';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { likeliestAccounts } from '../../features/accounts/choices.js';
import { accountOption } from '../../features/accounts/labels.js';
import { usePlanning } from '../../features/incomePlans/hooks.js';
import { RuleFields } from '../../features/incomePlans/RuleFields.js';
import { ANY_ACCOUNT, blankRule, planOf, planSchema, valuesOf } from '../../features/incomePlans/values.js';
import { newId, put } from '../../shared/store/changes.js';
import { useDirectory, useStore } from '../../shared/store/hooks.js';
import { useDelete } from '../../shared/store/useDelete.js';
import {
  Button,
  ChipsField,
  FormScreen,
  Found,
  Interlude,
  Missing,
  Notice,
  TextField,
} from '../../shared/ui/index.js';

const ANY_OPTION = { value: ANY_ACCOUNT, label: 'Any account' };

/** What `saved`, or a new plan, can be for. Nobody may take another's plan out of their sight. */
function accountOptions(directory, saved) {
  const { me } = directory;
  const isOwn = !saved || saved.ownerMemberId === me.id;
  const options = likeliestAccounts(directory, [], saved?.accountId)
    .filter((account) => mayManageAccount(account, me) && (isOwn || account.visibility === 'shared'))
    .map(accountOption);
  return isOwn && !isViewer(me) ? [...options, ANY_OPTION] : options;
}

function PlanForm({ saved, planning }) {
  const [navigation, store, directory, deleteWithUndo] = [
    useNavigation(),
    useStore(),
    useDirectory(),
    useDelete(),
  ];
  const { find } = planning;
  const options = accountOptions(directory, saved);
  const [initialValues] = useState(() =>
    saved
      ? valuesOf(saved, find)
      : { id: newId(), name: '', accountId: options[0]?.value, rules: [blankRule()] },
  );

  if (options.length === 0) return <Interlude icon="👁️" title="Viewers do not make income plans" />;

  async function submit(values) {
    await store.save([put('incomePlan', planOf(values, find))], { label: `Income plan ${values.name}` });
    navigation.goBack();
  }

  async function deletePlan(form) {
    form.allowLeaving();
    await deleteWithUndo(saved.name, [['incomePlan', saved]]);
    navigation.goBack();
  }

  return (
    <FormScreen
      title={saved ? 'Edit income plan' : 'New income plan'}
      initialValues={initialValues}
      saved={saved}
      valuesOf={(plan) => valuesOf(plan, find)}
      schema={planSchema(find)}
      onSubmit={submit}
      actions={(form) =>
        saved && (
          <Button variant="secondary" tone="negative" label="Delete" onPress={() => deletePlan(form)} />
        )
      }
    >
      {({ values }) => (
        <>
          <TextField name="name" label="Name" placeholder="Payday" autoFocus={!saved} />
          <ChipsField name="accountId" label="For income into" options={options} />
          <RuleFields planning={planning} />
          {find(values.accountId)?.visibility === 'shared' ? (
            <Notice icon="👥">
              Everyone will see this plan and can use it, apart from rules for what only you see.
            </Notice>
          ) : (
            <Notice icon="🔒">Only you will see this plan.</Notice>
          )}
        </>
      )}
    </FormScreen>
  );
}

export default function IncomePlanFormScreen({ route }) {
  const id = route.params?.id;
  return (
    <Found query={usePlanning()}>
      {(planning) => {
        const saved = planning.plans.find((plan) => plan.id === id);
        return id && !saved ? <Missing noun="plan" /> : <PlanForm saved={saved} planning={planning} />;
      }}
    </Found>
  );
}
