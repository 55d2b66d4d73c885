import { isViewer } from '@household-budget/entities';
import { BillRow } from '../../features/bills/BillRow.js';
import { useUnpaidBills } from '../../features/bills/hooks.js';
import { SettledBills } from '../../features/bills/SettledBills.js';
import { useUnpaidCardBills } from '../../features/cards/hooks.js';
import { DueRow } from '../../features/due/DueRow.js';
import { RemindersOffNotice } from '../../features/due/RemindersOffNotice.js';
import { useDirectory } from '../../shared/store/hooks.js';
import { Button, Card, EmptyState, Gradually, HeaderButton, Loaded, Screen } from '../../shared/ui/index.js';
import { useToday } from '../../shared/useToday.js';

const rowsOf = (bills) => bills.map((bill) => <BillRow key={bill.id} bill={bill} />);

function Unpaid({ bills, cardBills }) {
  const today = useToday();
  const groups = [
    { icon: '⚠️', title: 'Overdue', children: rowsOf(bills.filter(({ dueDate }) => dueDate < today)) },
    { icon: '⏳', title: 'Upcoming', children: rowsOf(bills.filter(({ dueDate }) => dueDate >= today)) },
    {
      icon: '💳',
      title: 'Card bills',
      children: cardBills.map((item) => <DueRow key={item.id} item={item} />),
    },
  ].filter(({ children }) => children.length > 0);

  if (groups.length > 0)
    return groups.map(({ children, ...group }) => (
      <Card key={group.title} {...group}>
        <Gradually first={8}>{children}</Gradually>
      </Card>
    ));
  return (
    <EmptyState
      icon="🧾"
      title="Nothing is planned"
      message="Rent, bills, fees and instalments are listed here until they are paid."
    />
  );
}

export default function BillsScreen({ navigation }) {
  const { me } = useDirectory();
  const queries = [useUnpaidBills(), useUnpaidCardBills()];
  return (
    <Screen
      title="Planned payments"
      headerRight={<HeaderButton label="Calendar" onPress={() => navigation.navigate('Calendar')} />}
      footer={
        !isViewer(me) && <Button label="Add planned payment" onPress={() => navigation.navigate('NewBill')} />
      }
    >
      <RemindersOffNotice />
      <Loaded query={queries}>
        {(bills, cardBills) => (
          <Gradually first={1}>
            <Unpaid bills={bills} cardBills={cardBills} />
            <SettledBills />
          </Gradually>
        )}
      </Loaded>
    </Screen>
  );
}
