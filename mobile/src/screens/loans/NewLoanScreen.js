import { useState } from 'react';
import { handoffFor } from '../../features/entryForm/handoff.js';
import { MayLend } from '../../features/loans/MayLend.js';
import { NewLoanForm } from '../../features/loans/NewLoanForm.js';

export default function NewLoanScreen({ route }) {
  const { direction, handoff } = route.params ?? {};
  const [given] = useState(() => handoffFor(handoff)?.loan ?? { direction });
  return (
    <MayLend title="New loan">
      <NewLoanForm given={given} />
    </MayLend>
  );
}
