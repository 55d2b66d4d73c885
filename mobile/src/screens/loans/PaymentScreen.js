import { handoffFor } from '../../features/entryForm/handoff.js';
import { payableWith } from '../../features/loans/groups.js';
import { LoanTask } from '../../features/loans/LoanTask.js';
import { StepForm } from '../../features/loans/StepForm.js';

export default function PaymentScreen({ route }) {
  const given = handoffFor(route.params.handoff)?.given;
  return (
    <LoanTask loanId={route.params.id} groupWith={payableWith}>
      {(loans) => <StepForm loans={loans} step="repay" given={given} />}
    </LoanTask>
  );
}
