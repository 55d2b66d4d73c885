import { toMinor } from '@household-budget/entities';
import { money } from '../../shared/format.js';
import { useRecord } from '../../shared/store/hooks.js';
import { Notice } from '../../shared/ui/index.js';
import { useRefundsOf } from '../entries/hooks.js';
import { leftToRefund } from '../entries/refunds.js';

/** What a refund does, or that it is more than is left of its purchase. */
export function RefundNotice({ entry: { id, refundOf, amount, currency } }) {
  const purchase = useRecord('entry', refundOf).data;
  const earlier = useRefundsOf(refundOf).data?.filter((refund) => refund.id !== id);
  const isComparable = amount && earlier && purchase?.currency === currency;
  const excess = isComparable ? toMinor(amount, currency) - leftToRefund(purchase, earlier) : 0;
  return excess > 0 ? (
    <Notice tone="warning" icon="↩️">
      {`With this, ${money(excess, currency)} more comes back than the purchase cost.`}
    </Notice>
  ) : (
    <Notice tone="positive" icon="↩️">
      A refund: this comes back to the account, and off your spending.
    </Notice>
  );
}
