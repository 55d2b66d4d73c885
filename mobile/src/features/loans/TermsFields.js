import { countOf, instalmentsOf, occurrence, REPEAT_STEPS } from '@household-budget/entities';
import { money, plainDay } from '../../shared/format.js';
import { AmountField, ChipsField, DateField, Stack, Text } from '../../shared/ui/index.js';
import { REPEATS } from './labels.js';

function suggestFirstDate(repeat, { values: { instalment, date }, setFieldValue }) {
  const after = (each) => each && date && occurrence(date, REPEAT_STEPS[each], 1);
  const isChosen = instalment.firstDate && instalment.firstDate !== after(instalment.repeat);
  if (!isChosen) setFieldValue('instalment.firstDate', after(repeat));
}

function PlanLine({ loan }) {
  const { principal, instalment, currency } = loan;
  const isReady = Number(principal) > 0 && Number(instalment.amount) > 0 && instalment.firstDate;
  if (!isReady) return null;
  const { count, at } = instalmentsOf({ ...loan, repaid: '0' });
  const last = at(count - 1);
  const ending = `${money(last.minor, currency)} on ${plainDay(last.day)}`;
  return (
    <Text variant="caption" tone="muted">
      {`${countOf(count, 'instalment')}, ending with ${ending}.`}
    </Text>
  );
}

/** When a loan is to be paid back. `loan` is what the form says so far, with its principal. */
export function TermsFields({ loan }) {
  return (
    <>
      <ChipsField
        name="instalment.repeat"
        label="Instalments"
        options={REPEATS}
        optional
        onChange={suggestFirstDate}
      />
      {loan.instalment && (
        <Stack gap="sm">
          <Stack row align="flex-start">
            <AmountField grow name="instalment.amount" label="Each instalment" currency={loan.currency} />
            <DateField grow name="instalment.firstDate" label="First one" />
          </Stack>
          <PlanLine loan={loan} />
        </Stack>
      )}
    </>
  );
}
