import { givingYearOf, isManager, stepGivingYear } from '@household-budget/entities';
import { useState } from 'react';
import { object } from 'yup';
import { locale, today } from '../../shared/format.js';
import { useDirectory, useStoreAction } from '../../shared/store/hooks.js';
import {
  Button,
  DateField,
  dateRule,
  endRule,
  Form,
  FormError,
  Sheet,
  Stack,
  Stepper,
  SubmitButton,
} from '../../shared/ui/index.js';
import { editHousehold } from '../household/api.js';
import { useRangeName } from './hooks.js';
import { datesOf } from './labels.js';

const RANGE_SCHEMA = object({ from: dateRule, to: endRule('from').concat(dateRule) });
const START_SCHEMA = object({
  start: dateRule.test('yearly', 'Choose a day that every year has.', (start) => !start?.endsWith('02-29')),
});

function RangeForm({ range, onRange }) {
  return (
    <Form initialValues={range} schema={RANGE_SCHEMA} confirmLeave={false} onSubmit={onRange}>
      <Stack row align="flex-start">
        <DateField grow name="from" label="From" />
        <DateField grow name="to" label="To" />
      </Stack>
      <SubmitButton label="Show these dates" />
    </Form>
  );
}

function YearStartForm({ onRange }) {
  const { household } = useDirectory();
  const edit = useStoreAction(editHousehold);
  async function submit({ start }) {
    const givingYearStart = start.slice(5);
    await edit({ givingYearStart });
    onRange(givingYearOf(today(), givingYearStart));
  }
  const initialValues = { start: givingYearOf(today(), household.givingYearStart).from };
  return (
    <Form initialValues={initialValues} schema={START_SCHEMA} confirmLeave={false} onSubmit={submit}>
      <DateField name="start" label="The giving year starts on" hint="This day each year, for everyone." />
      <FormError />
      <SubmitButton label="Save" />
    </Form>
  );
}

/** Steps through the years. The dates beneath open a sheet for any other range, or another start day. */
export function YearPicker({ range, onRange }) {
  const { me, household } = useDirectory();
  const nameOf = useRangeName();
  const [sheet, setSheet] = useState(null);
  const dates = datesOf(range, locale);
  const step = (count) => () => onRange(stepGivingYear(range, count, household.givingYearStart));
  function choose(chosen) {
    setSheet(null);
    onRange(chosen);
  }

  return (
    <Stack gap="xs">
      <Stepper label={nameOf(range)} unit="year" onPrevious={step(-1)} onNext={step(1)} />
      <Button
        variant="link"
        icon="🗓️"
        label={nameOf(range) === dates ? 'Change the dates' : dates}
        onPress={() => setSheet('range')}
      />
      {sheet && (
        <Sheet title={sheet === 'range' ? 'Dates' : 'Giving year'} onClose={() => setSheet(null)}>
          {sheet === 'range' ? (
            <Stack>
              <RangeForm range={range} onRange={choose} />
              <Button
                variant="secondary"
                label="This giving year"
                onPress={() => choose(givingYearOf(today(), household.givingYearStart))}
              />
              {isManager(me) && (
                <Button
                  variant="link"
                  label="Change when the year starts"
                  onPress={() => setSheet('start')}
                />
              )}
            </Stack>
          ) : (
            <YearStartForm onRange={choose} />
          )}
        </Sheet>
      )}
    </Stack>
  );
}
