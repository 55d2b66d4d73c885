import { useNavigation } from '@react-navigation/native';
import { BillFacts } from '../../features/bills/BillFacts.js';
import { BillRow } from '../../features/bills/BillRow.js';
import { dueItemOf } from '../../features/bills/dueSource.js';
import { useBill } from '../../features/bills/hooks.js';
import { STATUSES } from '../../features/bills/labels.js';
import { Payments } from '../../features/bills/Payments.js';
import { useBillActions } from '../../features/bills/useBillActions.js';
import { DueHeading } from '../../features/due/DueHeading.js';
import { useDirectory, usePermissions } from '../../shared/store/hooks.js';
import { useDeleteAction } from '../../shared/store/useDelete.js';
import { Button, Card, Found, MainAndMore, Missing, Screen, useConfirm } from '../../shared/ui/index.js';

function Footer({ bill, payments, actions }) {
  const [navigation, confirm] = [useNavigation(), useConfirm()];
  const deletion = useDeleteAction('plannedPayment', bill);
  const { mayChange, mayDelete } = usePermissions('plannedPayment', bill.id);

  async function reopen() {
    const question = { title: 'Mark as not paid?', message: 'Its payment is deleted.', danger: true };
    if (payments.length === 0 || (await confirm({ ...question, confirmLabel: 'Delete payment' })))
      await actions.reopen();
  }

  if (bill.status !== 'due') {
    return (
      <Button
        variant="secondary"
        label={bill.status === 'paid' ? 'Mark as not paid' : 'Undo skip'}
        onPress={reopen}
      />
    );
  }
  const others = [
    { label: 'Pay with changes', icon: '📝', onPress: actions.payWithChanges },
    { label: 'Skip this one', icon: '⏭️', onPress: actions.skip },
    mayChange && {
      label: 'Edit',
      icon: '✏️',
      onPress: () => navigation.navigate('EditBill', { id: bill.id }),
    },
    mayDelete && { ...deletion, label: bill.repeat === 'none' ? 'Delete' : 'Delete and stop repeating' },
  ];
  return <MainAndMore title={bill.name} main={{ label: 'Pay', onPress: actions.pay }} actions={others} />;
}

function Bill({ bill, payments, next }) {
  const { find } = useDirectory();
  const actions = useBillActions(bill);
  if (!find(bill.accountId)) return <Missing noun="planned payment" />;
  return (
    <Screen title="Planned payment" footer={actions && <Footer {...{ bill, payments, actions }} />}>
      <DueHeading
        item={dueItemOf({ bill }, find)}
        settled={bill.status !== 'due' && { subtitle: STATUSES[bill.status], subtitleTone: 'positive' }}
      />
      <Payments payments={payments} />
      <BillFacts bill={bill} />
      {next && (
        <Card icon="🔁" title="Next">
          <BillRow bill={next} />
        </Card>
      )}
    </Screen>
  );
}

export default function BillScreen({ route }) {
  return (
    <Found query={useBill(route.params.id)} noun="planned payment">
      {(found) => <Bill {...found} />}
    </Found>
  );
}
