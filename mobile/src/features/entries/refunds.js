import { sum, toMinor } from '@household-budget/entities';

/** What has not come back yet, in minor units. Refunds in another currency are not counted. */
export function leftToRefund({ amount, currency }, refunds) {
  const comparable = refunds.filter((refund) => refund.currency === currency);
  return toMinor(amount, currency) - sum(comparable.map((refund) => toMinor(refund.amount, currency)));
}
