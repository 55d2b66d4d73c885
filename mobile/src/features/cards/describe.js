import { toMinor } from '@household-budget/entities';
import { money } from '../../shared/format.js';

/** What became of a paid bill, as the props of a row. What was not paid stays on the card for its next bill. */
export function describePayment({ amount, paidAmount }, { currency }) {
  const unpaid = toMinor(amount, currency) - toMinor(paidAmount, currency);
  return unpaid > 0
    ? { subtitle: `Part paid, ${money(unpaid, currency)} left on the card`, subtitleTone: 'warning' }
    : { subtitle: 'Paid', subtitleTone: 'positive', valueTone: 'muted' };
}
