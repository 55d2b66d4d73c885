import { loanStepOf } from '@household-budget/entities';
import { LoanTask } from '../../features/loans/LoanTask.js';
import { StepForm } from '../../features/loans/StepForm.js';
import { useRecord } from '../../shared/store/hooks.js';
import { Found } from '../../shared/ui/index.js';

export default function EditStepScreen({ route }) {
  return (
    <Found query={useRecord('entry', route.params.id)} noun="entry">
      {(saved) => (
        <LoanTask loanId={saved.accountId && saved.loanId}>
          {(loans) => <StepForm loans={loans} step={loanStepOf(saved)} saved={saved} />}
        </LoanTask>
      )}
    </Found>
  );
}
