import { payableWith } from '../../features/loans/groups.js';
import { LoanTask } from '../../features/loans/LoanTask.js';
import { StepForm } from '../../features/loans/StepForm.js';

export default function PaymentScreen({ route }) {
  return (
    <LoanTask loanId={route.params.id} groupWith={payableWith}>
      {(loans) => <StepForm loans={loans} step="repay" />}
    </LoanTask>
  );
}
