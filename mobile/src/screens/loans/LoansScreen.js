import { isViewer } from '@household-budget/entities';
import { useLoans } from '../../features/loans/hooks.js';
import { Overview } from '../../features/loans/Overview.js';
import { useDirectory } from '../../shared/store/hooks.js';
import { Button, EmptyState, HeaderButton, Loaded, Screen, Stack } from '../../shared/ui/index.js';

export default function LoansScreen({ navigation }) {
  const mayAdd = !isViewer(useDirectory().me);
  const query = useLoans();
  const start = (direction) => () => navigation.navigate('NewLoan', { direction });
  const paidForOthers = (
    <HeaderButton label="I paid for others" onPress={() => navigation.navigate('SharedBill')} />
  );
  const footer = (
    <Stack row gap="sm">
      <Button grow label="I lent" onPress={start('lent')} />
      <Button grow variant="secondary" label="I borrowed" onPress={start('borrowed')} />
    </Stack>
  );

  return (
    <Screen title="Loans" headerRight={mayAdd && paidForOthers} footer={mayAdd && footer}>
      <Loaded query={query}>
        {(loans) =>
          loans.length > 0 ? (
            <Overview loans={loans} />
          ) : (
            <EmptyState
              icon="🤝"
              title="No loans yet"
              message="Money lent and borrowed is kept here until it is repaid. It never counts as income or spending."
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
