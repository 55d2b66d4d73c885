import { Card, Notice } from '../../shared/ui/index.js';
import { EntryRow } from '../entries/EntryRow.js';

/** The entries that paid a planned payment or a card bill. */
export function Payments({ payments }) {
  if (payments.length === 0) return null;
  const times = payments.length === 2 ? 'twice' : `${payments.length} times`;
  return (
    <>
      {payments.length > 1 && (
        <Notice tone="warning" icon="⚠️">
          {`This was paid ${times}, from different accounts. If one is a mistake, open it and delete it.`}
        </Notice>
      )}
      <Card icon="✅" title={payments.length > 1 ? 'Payments' : 'Payment'}>
        {payments.map((entry) => (
          <EntryRow key={entry.id} entry={entry} dated />
        ))}
      </Card>
    </>
  );
}
