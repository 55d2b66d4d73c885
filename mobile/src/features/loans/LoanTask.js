import { useState } from 'react';
import { useDirectory } from '../../shared/store/hooks.js';
import { Found, Interlude } from '../../shared/ui/index.js';
import { mayRecordOnLoan } from './groups.js';
import { useDealings } from './hooks.js';

function Task({ loan, loans, groupWith, children }) {
  const directory = useDirectory();
  // A loan that is settled meanwhile, by this Save or another phone's, must not take the form away.
  const [group] = useState(() => groupWith(loan, loans, directory).map(({ id }) => id));
  const current = loans.filter(({ id }) => group.includes(id));
  if (!mayRecordOnLoan(loan, directory))
    return <Interlude icon="👁️" title="You cannot record on this loan" />;
  return current.length > 0 ? (
    children(current)
  ) : (
    <Interlude icon="🤝" title="Nothing is left to settle here" />
  );
}

/** Calls `children` with the loans that a form is about: this one, or those that `groupWith` picks. */
export function LoanTask({ loanId, groupWith = (loan) => [loan], children }) {
  return (
    <Found query={useDealings(loanId)} noun="loan">
      {({ loan, loans }) => <Task {...{ loan, loans, groupWith, children }} />}
    </Found>
  );
}
