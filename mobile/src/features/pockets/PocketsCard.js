import { freeToSpend } from '@household-budget/entities';
import { money } from '../../shared/format.js';
import { Card, Text } from '../../shared/ui/index.js';
import { PocketRow } from './PocketRow.js';

/** Those of `pockets` that are in `account`, under what they leave free. Other props go to the Card. */
export function PocketsCard({ account, pockets, ...card }) {
  const free = freeToSpend(account, pockets);
  return (
    <Card {...card}>
      <Text variant="caption" tone={free < 0n ? 'negative' : 'muted'}>
        {`${money(free, account.currency)} free to spend`}
      </Text>
      {pockets
        .filter(({ accountId }) => accountId === account.id)
        .map((pocket) => (
          <PocketRow key={pocket.id} pocket={pocket} currency={account.currency} />
        ))}
    </Card>
  );
}
