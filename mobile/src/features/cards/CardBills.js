import { mayRecordOn } from '@household-budget/entities';
import { useState } from 'react';
import { plainDay } from '../../shared/format.js';
import { useDirectory } from '../../shared/store/hooks.js';
import { Button, Card, Loaded, Text } from '../../shared/ui/index.js';
import { DueRow } from '../due/DueRow.js';
import { NewCardBillSheet } from './CardBillSheet.js';
import { describePayment } from './describe.js';
import { dueItemOf } from './dueSource.js';
import { useBillsOfCard } from './hooks.js';

const [AT_FIRST, MORE] = [3, 12];

/** A credit card's bills, for its account's screen. */
export function CardBills({ card }) {
  const { me } = useDirectory();
  const [shown, setShown] = useState(AT_FIRST);
  const [isEntering, setEntering] = useState(false);
  const query = useBillsOfCard(card.id, shown + 1);
  const enter = { label: 'Enter card bill', onPress: () => setEntering(true) };

  const rowOf = (bill) => (
    <DueRow
      key={bill.id}
      item={dueItemOf(bill, card)}
      title={`Statement of ${plainDay(bill.statementDate)}`}
      {...(bill.isPaid && describePayment(bill, card))}
    />
  );
  return (
    <Card icon="🧾" title="Bills" action={mayRecordOn(card, me) && !card.archived && enter}>
      <Loaded query={query}>
        {(bills) =>
          bills.length > 0 ? bills.slice(0, shown).map(rowOf) : <Text tone="muted">None entered yet.</Text>
        }
      </Loaded>
      {query.data?.length > shown && (
        <Button variant="link" label="Show earlier" onPress={() => setShown(shown + MORE)} />
      )}
      {isEntering && <NewCardBillSheet card={card} onClose={() => setEntering(false)} />}
    </Card>
  );
}
