import { isOpen, mayRecordOn, maySendTo } from '@household-budget/entities';
import { memo, useMemo, useState } from 'react';
import { AccountSummary } from '../../features/accounts/AccountSummary.js';
import { CorrectBalanceSheet } from '../../features/accounts/CorrectBalanceSheet.js';
import { useAccountActions } from '../../features/accounts/useAccountActions.js';
import { CardBills } from '../../features/cards/CardBills.js';
import { runningBalances } from '../../features/entries/api.js';
import { EntryList } from '../../features/entries/EntryList.js';
import { useEntryPages } from '../../features/entries/hooks.js';
import { useOpenEntryForm } from '../../features/entryForm/handoff.js';
import { AccountPockets } from '../../features/pockets/AccountPockets.js';
import { useSyncStatus } from '../../features/sync/hooks.js';
import { money } from '../../shared/format.js';
import { useDirectory } from '../../shared/store/hooks.js';
import { Button, EmptyState, MainAndMore, Missing, Screen, Stack } from '../../shared/ui/index.js';

function BalanceOnly({ account }) {
  const { me } = useDirectory();
  const openForm = useOpenEntryForm();
  const send = () => openForm({ entry: { kind: 'transfer', toAccountId: account.id } });
  return (
    <Screen
      title={account.name}
      footer={maySendTo(account, me) && !account.archived && <Button label="Send money" onPress={send} />}
    >
      <AccountSummary account={account} />
    </Screen>
  );
}

const Overview = memo(function Overview({ account }) {
  return (
    <Stack>
      <AccountSummary account={account} />
      {account.type === 'card' && <CardBills card={account} />}
      <AccountPockets account={account} />
    </Stack>
  );
});

function OpenAccount({ account }) {
  const { me } = useDirectory();
  const { isComplete } = useSyncStatus();
  const openForm = useOpenEntryForm();
  const [isCorrecting, setCorrecting] = useState(false);
  const actions = useAccountActions(account, { onCorrect: () => setCorrecting(true) });
  const query = useEntryPages({ accountIds: [account.id] });
  const balances = useMemo(() => runningBalances(account, query.data?.entries ?? []), [account, query.data]);
  const mayAdd = mayRecordOn(account, me) && !account.archived;

  const add = { label: 'Add entry', onPress: () => openForm({ entry: { accountId: account.id } }) };
  const footer = <MainAndMore title={account.name} main={mayAdd && add} actions={actions} />;

  return (
    <Screen title={account.name} scroll={false} footer={footer}>
      <EntryList
        query={query}
        header={<Overview account={account} />}
        firstRows={5}
        empty={<EmptyState icon="🧾" title="No entries yet" />}
        fromAccountId={account.id}
        detailOf={isComplete ? ({ id }) => money(balances.get(id), account.currency) : undefined}
      />
      {isCorrecting && <CorrectBalanceSheet account={account} onClose={() => setCorrecting(false)} />}
    </Screen>
  );
}

export default function AccountScreen({ route }) {
  const { me, accounts } = useDirectory();
  const account = accounts.find(({ id }) => id === route.params.id);
  if (!account) return <Missing noun="account" />;
  return isOpen(account, me) ? <OpenAccount account={account} /> : <BalanceOnly account={account} />;
}
