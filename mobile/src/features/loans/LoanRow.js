import { useNavigation } from '@react-navigation/native';
import { useDirectory } from '../../shared/store/hooks.js';
import { Card, Row } from '../../shared/ui/index.js';
import { useToday } from '../../shared/useToday.js';
import { describeLoan } from './describe.js';
import { useDealings } from './hooks.js';
import { loanTitle } from './labels.js';

export function LoanRow({ loan, ...props }) {
  const navigation = useNavigation();
  const open = () => navigation.push('Loan', { id: loan.id });
  return <Row {...describeLoan(loan, useDirectory(), useToday())} onPress={open} {...props} />;
}

/** The loan that an entry is on, if the reader sees it. */
export function LoanOfEntry({ entry }) {
  const loan = useDealings(entry.loanId).data?.loan;
  if (!loan) return null;
  return (
    <Card>
      <LoanRow loan={loan} icon="🤝" title={loanTitle(loan)} chevron />
    </Card>
  );
}
