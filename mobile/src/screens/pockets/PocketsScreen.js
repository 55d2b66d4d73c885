import { isViewer } from '@household-budget/entities';
import { accountIcon, accountLabel } from '../../features/accounts/labels.js';
import { usePockets } from '../../features/pockets/hooks.js';
import { PocketsCard } from '../../features/pockets/PocketsCard.js';
import { useDirectory } from '../../shared/store/hooks.js';
import { Button, EmptyState, Gradually, HeaderButton, Loaded, Screen } from '../../shared/ui/index.js';

export default function PocketsScreen({ navigation }) {
  const { me, accounts } = useDirectory();

  function cardsOf(pockets) {
    if (pockets.length === 0) {
      const message = 'A pocket earmarks money in an account for a purpose, without moving it.';
      return <EmptyState icon="🐷" title="No pockets yet" message={message} />;
    }
    const cards = accounts
      .filter(({ id }) => pockets.some(({ accountId }) => accountId === id))
      .map((account) => (
        <PocketsCard
          key={account.id}
          icon={accountIcon(account)}
          title={accountLabel(account)}
          {...{ account, pockets }}
        />
      ));
    return <Gradually first={4}>{cards}</Gradually>;
  }

  return (
    <Screen
      title="Pockets"
      headerRight={<HeaderButton label="Income plans" onPress={() => navigation.navigate('IncomePlans')} />}
      footer={!isViewer(me) && <Button label="Add pocket" onPress={() => navigation.navigate('NewPocket')} />}
    >
      <Loaded query={usePockets()}>{cardsOf}</Loaded>
    </Screen>
  );
}
