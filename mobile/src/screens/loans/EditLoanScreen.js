import { EditLoanForm } from '../../features/loans/EditLoanForm.js';
import { LoanTask } from '../../features/loans/LoanTask.js';

export default function EditLoanScreen({ route }) {
  return <LoanTask loanId={route.params.id}>{([loan]) => <EditLoanForm loan={loan} />}</LoanTask>;
}
