import { offsettableWith } from '../../features/loans/groups.js';
import { LoanTask } from '../../features/loans/LoanTask.js';
import { OffsetForm } from '../../features/loans/OffsetForm.js';

export default function OffsetScreen({ route }) {
  return (
    <LoanTask loanId={route.params.id} groupWith={offsettableWith}>
      {(loans) => <OffsetForm loans={loans} />}
    </LoanTask>
  );
}
