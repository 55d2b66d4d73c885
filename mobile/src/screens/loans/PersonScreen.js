import { isOpenLoan, isViewer, loanTotals } from '@household-budget/entities';
import { partyOf } from '../../features/loans/describe.js';
import { FirstOf } from '../../features/loans/FirstOf.js';
import { HistoryCard } from '../../features/loans/HistoryCard.js';
import { useDealings } from '../../features/loans/hooks.js';
import { LoanFigures } from '../../features/loans/LoanFigures.js';
import { LoanRow } from '../../features/loans/LoanRow.js';
import { PersonActions } from '../../features/loans/PersonActions.js';
import { useStatement } from '../../features/loans/useStatement.js';
import { useDirectory } from '../../shared/store/hooks.js';
import { Card, Found, Notice, Screen } from '../../shared/ui/index.js';

function Person({ loans, history }) {
  const { me, household, find } = useDirectory();
  const statement = useStatement(loans, history);
  const open = loans.filter(isOpenLoan);
  const settled = loans.filter((loan) => !isOpenLoan(loan)).reverse();

  return (
    <Screen
      title={loans[0].counterparty}
      headerRight={statement.button}
      footer={!isViewer(me) && <PersonActions loans={loans} />}
    >
      <LoanFigures totals={loanTotals(loans, household.baseCurrency)} party={partyOf(loans, find)} />
      {open.length === 0 && (
        <Notice tone="positive" icon="check">
          Everything is settled.
        </Notice>
      )}
      <Card icon="🤝" title="Loans">
        <FirstOf items={[...open, ...settled]} count={open.length + 3}>
          {(loan) => <LoanRow key={loan.id} loan={loan} />}
        </FirstOf>
      </Card>
      <HistoryCard history={history} />
      {statement.sheet}
    </Screen>
  );
}

/** A person is named by the id of one of their loans, which keeps their name out of the address. */
export default function PersonScreen({ route }) {
  return (
    <Found query={useDealings(route.params.id)} noun="loan">
      {(dealings) => <Person {...dealings} />}
    </Found>
  );
}
