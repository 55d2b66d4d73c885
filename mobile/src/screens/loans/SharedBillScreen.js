import { handoffFor } from '../../features/entryForm/handoff.js';
import { MayLend } from '../../features/loans/MayLend.js';
import { SharedBillForm } from '../../features/loans/SharedBillForm.js';

export default function SharedBillScreen({ route }) {
  return (
    <MayLend title="I paid for others">
      <SharedBillForm expense={handoffFor(route.params?.handoff)?.expense} />
    </MayLend>
  );
}
