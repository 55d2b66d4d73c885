import { useEffect } from 'react';
import { day } from '../../shared/format.js';
import { AmountField, Stack, TextField, useForm } from '../../shared/ui/index.js';
import { onTyped, settleConversion } from './conversion.js';
import { useRates } from './hooks.js';

function hintOf({ rateSource, rateDate }, reference, isLooking) {
  if (rateSource === 'manual') return 'Your own rate.';
  if (rateSource === 'reference')
    return `${reference?.source ?? 'Reference'} rate · ${rateDate ? day(rateDate) : ''}`;
  return isLooking ? 'Looking for a reference rate…' : 'No reference rate. Enter your own.';
}

/** The rate and the amount in `to`, for a form with `amount`, `date` and the `conversionValues`. */
export function ConversionFields({ from, to, label = 'Amount received' }) {
  const { values, setValues } = useForm();
  const { data, isPending } = useRates([from], to, values.date);
  const reference = data?.[0];

  useEffect(() => {
    const settled = settleConversion(values, from, to, reference);
    if (Object.keys(settled).some((key) => settled[key] !== values[key])) {
      setValues((current) => settleConversion(current, from, to, reference));
    }
  }, [values, setValues, from, to, reference]);

  return (
    <Stack row align="flex-start">
      <TextField
        grow
        name="rate"
        label={`Rate, ${to} per ${from}`}
        hint={hintOf(values, reference, isPending)}
        inputMode="decimal"
        onChange={onTyped.rate}
      />
      <AmountField grow name="toAmount" label={label} currency={to} onChange={onTyped.toAmount} />
    </Stack>
  );
}
