import { useState } from 'react';
import { Button, Card, Loaded } from '../../shared/ui/index.js';
import { BillRow } from './BillRow.js';
import { useSettledBills } from './hooks.js';

const [AT_FIRST, MORE] = [5, 20];

export function SettledBills() {
  const [shown, setShown] = useState(AT_FIRST);
  return (
    <Loaded query={useSettledBills(shown + 1)}>
      {(bills) =>
        bills.length > 0 && (
          <Card icon="✅" title="Paid and skipped">
            {bills.slice(0, shown).map((bill) => (
              <BillRow key={bill.id} bill={bill} />
            ))}
            {bills.length > shown && (
              <Button variant="link" label="Show earlier" onPress={() => setShown(shown + MORE)} />
            )}
          </Card>
        )
      }
    </Loaded>
  );
}
