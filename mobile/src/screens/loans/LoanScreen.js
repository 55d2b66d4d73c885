import { countOf } from '@household-budget/entities';
import { useNavigation } from '@react-navigation/native';
import { mayRecordOnLoan } from '../../features/loans/groups.js';
import { HistoryCard } from '../../features/loans/HistoryCard.js';
import { useDealings } from '../../features/loans/hooks.js';
import { InstalmentsCard } from '../../features/loans/InstalmentsCard.js';
import { loanTitle } from '../../features/loans/labels.js';
import { LoanActions } from '../../features/loans/LoanActions.js';
import { LoanSummary } from '../../features/loans/LoanSummary.js';
import { useStatement } from '../../features/loans/useStatement.js';
import { useDirectory } from '../../shared/store/hooks.js';
import { Card, Found, Row, Screen, Text } from '../../shared/ui/index.js';

function Loan({ loan, loans, history: allHistory }) {
  const [directory, navigation] = [useDirectory(), useNavigation()];
  const history = allHistory.filter((step) => step.loan.id === loan.id);
  const statement = useStatement([loan], history);
  const footer = mayRecordOnLoan(loan, directory) && <LoanActions loan={loan} loans={loans} />;

  return (
    <Screen title={loanTitle(loan)} headerRight={statement.button} footer={footer}>
      <LoanSummary loan={loan} history={history} />
      <InstalmentsCard loan={loan} history={history} />
      {Boolean(loan.notes) && (
        <Card icon="📝" title="Notes">
          <Text selectable>{loan.notes}</Text>
        </Card>
      )}
      <HistoryCard history={history} />
      <Card>
        <Row
          initial={loan.counterparty}
          title={`Everything with ${loan.counterparty}`}
          subtitle={countOf(loans.length, 'loan')}
          chevron
          onPress={() => navigation.push('LoanPerson', { id: loan.id })}
        />
      </Card>
      {statement.sheet}
    </Screen>
  );
}

export default function LoanScreen({ route }) {
  return (
    <Found query={useDealings(route.params.id)} noun="loan">
      {(dealings) => <Loan {...dealings} />}
    </Found>
  );
}
