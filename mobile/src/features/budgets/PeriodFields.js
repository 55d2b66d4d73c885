import { budgetSuccession, redrawsPast } from '@household-budget/entities';
import { plainDay } from '../../shared/format.js';
import { DateField, SegmentedField, Stack, SwitchField, useForm } from '../../shared/ui/index.js';
import { hasValidDates, usualDates } from './values.js';

const PERIODS = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
  { value: 'custom', label: 'Custom' },
];

const START_HINTS = {
  week: 'Weeks start on this weekday.',
  month: 'Months start on this day, such as payday.',
  year: 'Years start on this date.',
};

export function PeriodField({ saved, today }) {
  const { values } = useForm();
  const resetDates = (period, { setValues }) => {
    if (period === values.period) return;
    const { start, end } = period === saved?.period ? saved : usualDates(period, today);
    setValues((current) => ({ ...current, start, end }));
  };
  return <SegmentedField name="period" label="Period" options={PERIODS} onChange={resetDates} />;
}

export function PeriodDates({ saved, today }) {
  const { values } = useForm();
  const isCustom = values.period === 'custom';

  function describeChange() {
    if (values.redraw) return 'Every period is worked out again from the first day above.';
    const { start } = budgetSuccession(saved, values, today).successor;
    return `This budget keeps its past, and a new one takes over on ${plainDay(start)}.`;
  }

  return (
    <>
      <Stack row align="flex-start">
        <DateField grow name="start" label="First day" hint={START_HINTS[values.period]} />
        <DateField grow name="end" label={isCustom ? 'Last day' : 'Stops after'} optional={!isCustom} />
      </Stack>
      {isCustom && (
        <SwitchField
          name="repeats"
          label="Repeat"
          hint="Again and again at this length, such as a fortnight."
        />
      )}
      {isCustom && values.repeats && <DateField name="stopsAfter" label="Stops after" optional />}
      {saved && hasValidDates(values) && redrawsPast(saved, values, today) && (
        <SwitchField name="redraw" label="Redraw past periods too" hint={describeChange()} />
      )}
    </>
  );
}
