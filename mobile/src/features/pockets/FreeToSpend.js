import { freeToSpendIn } from '@household-budget/entities';
import { money } from '../../shared/format.js';
import { useDirectory } from '../../shared/store/hooks.js';
import { Text } from '../../shared/ui/index.js';
import { usePockets } from './hooks.js';

/** The household's total in `currency`, less what is in pockets. */
export function FreeToSpend({ currency }) {
  const { accounts } = useDirectory();
  const { data: pockets } = usePockets();
  const figure = pockets
    ? money(freeToSpendIn(currency, accounts, pockets), currency, { style: 'plain' })
    : '…';
  return <Text variant="caption">{`${figure} free to spend`}</Text>;
}
