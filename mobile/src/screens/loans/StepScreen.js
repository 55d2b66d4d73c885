import { LoanTask } from '../../features/loans/LoanTask.js';
import { StepForm } from '../../features/loans/StepForm.js';
import { Missing } from '../../shared/ui/index.js';

const STEPS = ['advance', 'repay', 'forgive'];

export default function StepScreen({ route }) {
  const { id, step } = route.params;
  if (!STEPS.includes(step)) return <Missing noun="page" />;
  return <LoanTask loanId={id}>{(loans) => <StepForm loans={loans} step={step} />}</LoanTask>;
}
