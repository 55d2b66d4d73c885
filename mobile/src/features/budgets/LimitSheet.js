import { limitFrom } from '@household-budget/entities';
import { object } from 'yup';
import { useStoreAction } from '../../shared/store/hooks.js';
import {
  AmountField,
  amountSchema,
  amountText,
  ChipsField,
  Form,
  readAmount,
  Sheet,
  SubmitButton,
  useForm,
} from '../../shared/ui/index.js';
import { describePeriod } from './describe.js';
import { changeLimit } from './writes.js';

const REACHES = [
  { value: 'period', label: 'This period only' },
  { value: 'onward', label: 'From now on' },
  { value: 'always', label: 'For all time' },
];

/** Asks which periods a new limit is for, counting from `period`. */
export function ReachField({ period }) {
  const hints = {
    period: `Only ${describePeriod(period)} changes.`,
    onward: `${describePeriod(period)} and later periods change. Earlier ones stay as they were.`,
    always: 'Past periods change too, and so does what they carried over.',
  };
  return (
    <ChipsField
      name="reach"
      label="The new limit applies"
      options={REACHES}
      hint={hints[useForm().values.reach]}
    />
  );
}

export function LimitSheet({ standing, onClose }) {
  const change = useStoreAction(changeLimit);
  const { budget, period } = standing;

  async function submit({ limit, reach }) {
    await change(standing, readAmount(limit, budget.currency), reach);
    onClose();
  }

  return (
    <Sheet title="Change the limit" onClose={onClose}>
      <Form
        initialValues={{ limit: amountText(limitFrom(budget, period.from)), reach: 'onward' }}
        schema={object({ limit: amountSchema(budget.currency, { allowZero: true }) })}
        onSubmit={submit}
        confirmLeave={false}
      >
        <AmountField name="limit" label="Limit" currency={budget.currency} selectTextOnFocus />
        <ReachField period={period} />
        <SubmitButton />
      </Form>
    </Sheet>
  );
}
