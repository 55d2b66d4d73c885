import { plainDay } from '../../shared/format.js';
import { useDirectory } from '../../shared/store/hooks.js';
import { Card, Stack, Text } from '../../shared/ui/index.js';
import { accountLabel } from '../accounts/labels.js';
import { BILL_TYPES, reminderLabel, REPEATS } from './labels.js';

const labelOf = (account) => account && accountLabel(account);

export function BillFacts({ bill }) {
  const { find } = useDirectory();
  const facts = {
    'Due date': plainDay(bill.dueDate),
    Repeats: REPEATS[bill.repeat],
    From: labelOf(find(bill.accountId)),
    To: labelOf(find(bill.toAccountId)) ?? bill.giving?.recipient ?? bill.shop,
    Category: find(bill.categoryId)?.name,
    'Bill type': bill.billType !== 'other' && BILL_TYPES[bill.billType],
    Reminder: reminderLabel(bill.remindDaysBefore),
  };
  return (
    <Card>
      {Object.entries(facts)
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <Stack key={label} row wrap justify="space-between">
            <Text tone="muted">{label}</Text>
            <Text>{value}</Text>
          </Stack>
        ))}
    </Card>
  );
}
