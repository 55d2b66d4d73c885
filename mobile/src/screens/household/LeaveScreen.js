import { deleteHousehold, removeMember } from '../../features/household/api.js';
import { ExportEverything } from '../../features/reports/ExportEverything.js';
import { useDirectory, useStore } from '../../shared/store/hooks.js';
import { Button, Card, Notice, Screen, Text, useConfirm } from '../../shared/ui/index.js';

const LEAVING = {
  title: 'Leave household',
  kept: 'You get a household of your own, with your only-me and balance-only accounts, everything on them, and your private budgets, pledges, plans and lists.',
  lost: 'Shared accounts and their entries stay here, and leave this device. What you own and have shared passes to the owner.',
};

const DELETING = {
  title: 'Delete household',
  kept: 'Each member gets a household of their own, with their only-me and balance-only accounts and all else that is private to them.',
  lost: 'Shared accounts, and every entry on them, are erased for everyone. This cannot be undone.',
};

/** An owner cannot leave, so for them this deletes the household. */
export default function LeaveScreen() {
  const [store, confirm] = [useStore(), useConfirm()];
  const { me, household } = useDirectory();
  const isOwner = me.role === 'owner';
  const { title, kept, lost } = isOwner ? DELETING : LEAVING;

  async function go() {
    const question = {
      title: `${isOwner ? 'Delete' : 'Leave'} ${household.name}?`,
      message: lost,
      danger: true,
    };
    if (!(await confirm({ ...question, confirmLabel: isOwner ? 'Delete for everyone' : 'Leave' }))) return;
    await (isOwner ? deleteHousehold(store) : removeMember(store, me));
  }

  return (
    <Screen title={title} footer={<Button variant="danger" label={title} onPress={go} />}>
      <ExportEverything subtitle="Keep a copy first" />
      <Card icon="🔒" title="What is kept">
        <Text>{kept}</Text>
      </Card>
      <Card icon="👥" title="What is not">
        <Text>{lost}</Text>
      </Card>
      {isOwner && <Notice icon="👑">To leave it to the others, transfer its ownership under Members.</Notice>}
    </Screen>
  );
}
