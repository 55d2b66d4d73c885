import { useNavigation } from '@react-navigation/native';
import { useDirectory } from '../../shared/store/hooks.js';
import { Loaded } from '../../shared/ui/index.js';
import { accountsForPockets } from './choices.js';
import { usePockets } from './hooks.js';
import { PocketsCard } from './PocketsCard.js';

/** The pockets on an account's own screen. */
export function AccountPockets({ account }) {
  const navigation = useNavigation();
  const add = accountsForPockets(useDirectory()).some(({ id }) => id === account.id) && {
    label: 'Add pocket',
    onPress: () => navigation.navigate('NewPocket', { accountId: account.id }),
  };
  return (
    <Loaded query={usePockets()}>
      {(pockets) =>
        (add || pockets.some(({ accountId }) => accountId === account.id)) && (
          <PocketsCard icon="🐷" title="Pockets" action={add} {...{ account, pockets }} />
        )
      }
    </Loaded>
  );
}
