import { freeToSpend, mayRecordOn } from '@household-budget/entities';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { accountLabel } from '../../features/accounts/labels.js';
import { useMoves, useMoveToAccount, usePockets } from '../../features/pockets/hooks.js';
import { MoveHistory } from '../../features/pockets/MoveHistory.js';
import { MoveSheet } from '../../features/pockets/MoveSheet.js';
import { describePocket } from '../../features/pockets/PocketRow.js';
import { dotted, money } from '../../shared/format.js';
import { useDirectory, usePermissions } from '../../shared/store/hooks.js';
import { useDeleteAction } from '../../shared/store/useDelete.js';
import {
  EmptyState,
  Found,
  HeroCard,
  Loaded,
  MainAndMore,
  Missing,
  ProgressBar,
  Screen,
} from '../../shared/ui/index.js';

function Pocket({ pocket, account, free }) {
  const { me } = useDirectory();
  const [navigation, deletion] = [useNavigation(), useDeleteAction('pocket', pocket)];
  const { mayChange } = usePermissions('pocket', pocket.id);
  const moveToAccount = useMoveToAccount(pocket);
  const [sheet, setSheet] = useState(null);
  const { currency } = account;
  const { held, goal, progress, share, tone } = describePocket(pocket, currency);

  const actions = [
    held > 0n && { label: 'Withdraw', icon: '↗️', onPress: () => setSheet({ isWithdrawal: true }) },
    held > 0n && { label: 'Move to another account', icon: '🔁', onPress: moveToAccount },
    mayChange && {
      label: 'Edit',
      icon: '✏️',
      onPress: () => navigation.navigate('EditPocket', { id: pocket.id }),
    },
    mayChange && deletion,
  ];
  const add = { label: 'Add money', onPress: () => setSheet({}) };
  const footer = mayRecordOn(account, me) && <MainAndMore title={pocket.name} main={add} actions={actions} />;

  return (
    <Screen title={pocket.name} footer={footer}>
      <HeroCard
        label={`In ${accountLabel(account)}`}
        value={money(held, currency, { style: 'code' })}
        detail={dotted(goal, progress)}
      />
      {pocket.target && <ProgressBar label={pocket.name} value={share} tone={tone} />}
      <Loaded query={useMoves(pocket.id)}>
        {(moves) =>
          moves.length > 0 ? (
            <MoveHistory {...{ pocket, moves, currency }} onEdit={setSheet} />
          ) : (
            <EmptyState icon="🐷" title="Nothing in it yet" />
          )
        }
      </Loaded>
      {sheet && (
        <MoveSheet
          {...{ pocket, currency, ...sheet }}
          hint={`${money(held, currency)} in the pocket · ${money(free, currency)} free to spend`}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}

export default function PocketScreen({ route }) {
  const { find } = useDirectory();
  return (
    <Found query={usePockets()}>
      {(pockets) => {
        const pocket = pockets.find(({ id }) => id === route.params.id);
        const account = find(pocket?.accountId);
        if (!account) return <Missing noun="pocket" />;
        return <Pocket pocket={pocket} account={account} free={freeToSpend(account, pockets)} />;
      }}
    </Found>
  );
}
