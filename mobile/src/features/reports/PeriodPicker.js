import { formatRange, monthOf } from '@household-budget/entities';
import { locale, today } from '../../shared/format.js';
import { Chips, Stepper } from '../../shared/ui/index.js';
import { periodKindOf, shiftPeriod, yearOf } from './periods.js';

const KINDS = [
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
  { value: 'custom', label: 'Other dates' },
];

export function PeriodPicker({ range, onChange, onCustom }) {
  function choose(kind) {
    const day = range.to < today() || range.from > today() ? range.to : today();
    if (kind === 'custom') onCustom();
    else onChange(kind === 'month' ? monthOf(day) : yearOf(day));
  }
  return (
    <>
      <Chips label="Period" options={KINDS} value={periodKindOf(range)} onChange={choose} />
      <Stepper
        label={formatRange(range.from, range.to, { locale })}
        onPrevious={() => onChange(shiftPeriod(range, -1))}
        onNext={() => onChange(shiftPeriod(range, 1))}
      />
    </>
  );
}
