import { invalid, owedOn, sum, worthOn } from '@household-budget/entities';
import { useState } from 'react';
import { money } from '../../shared/format.js';
import { useDirectory } from '../../shared/store/hooks.js';
import { FormScreen, useConfirm } from '../../shared/ui/index.js';
import { putParts } from './changes.js';
import { SIDES, stepTitle } from './labels.js';
import { StepFields } from './StepFields.js';
import { chosenLoans, partsOf, stepSchema, stepValues } from './stepValues.js';
import { useSaveAndClose } from './useSaveAndClose.js';

function titleOf({ loans: [{ direction }], step, saved }) {
  if (saved) return 'Edit step';
  return { advance: SIDES[direction].more, repay: 'Record repayment', forgive: 'Forgive' }[step];
}

/**
 * Records a `step` (advance, repay or forgive) on one of `loans`, or edits the `saved` one. A repayment
 * may be on several of one person, direction and currency, and start from what is `given`.
 */
export function StepForm(task) {
  const { loans, step, saved } = task;
  const [loan] = loans;
  const [directory, confirm, saveAndClose] = [useDirectory(), useConfirm(), useSaveAndClose()];
  const [initialValues] = useState(() => stepValues(task, directory));
  const format = (minor) => money(minor, loan.currency);
  const worthBefore = saved && step !== 'advance' ? worthOn(loan, saved) : 0;
  const owedWithout = (values) => Math.max(0, sum(chosenLoans(loans, values).map(owedOn)) + worthBefore);

  function hintOf(values) {
    const owed = `${format(owedWithout(values))} is owed ${loan.direction === 'lent' ? 'by' : 'to'} ${loan.counterparty}`;
    if (step === 'forgive') return `${owed}. Forgiving is neither spending nor giving.`;
    return worthBefore ? `${owed} without this.` : `${owed}.`;
  }

  async function submit(values) {
    const parts = partsOf(task, values);
    const worth = sum(parts.map(({ entry }) => worthOn(loan, entry)));
    const owed = owedWithout(values);
    const isTooMuch = step !== 'advance' && worth > Math.max(owed, worthBefore);
    if (isTooMuch && step === 'forgive') throw invalid('amount', `At most ${format(owed)} can be forgiven.`);
    const question = {
      title: `${format(worth - owed)} more than is owed`,
      message: `${format(owed)} is owed, and this is ${format(worth)}. The loan will show as overpaid.`,
      confirmLabel: 'Save anyway',
      cancelLabel: 'Change it',
    };
    if (isTooMuch && !(await confirm(question))) throw invalid('amount', `${format(owed)} is owed.`);
    await saveAndClose(putParts(parts), `${stepTitle(parts[0].entry, loan)}, ${format(worth)}`, values.photo);
  }

  return (
    <FormScreen
      title={titleOf(task)}
      initialValues={initialValues}
      saved={saved}
      valuesOf={(version) => stepValues({ ...task, saved: version }, directory)}
      schema={stepSchema(loan.currency)}
      onSubmit={submit}
    >
      {({ values }) => <StepFields task={task} hint={hintOf(values)} />}
    </FormScreen>
  );
}
