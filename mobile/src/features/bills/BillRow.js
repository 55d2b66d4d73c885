import { day } from '../../shared/format.js';
import { useDirectory } from '../../shared/store/hooks.js';
import { Button } from '../../shared/ui/index.js';
import { DueRow } from '../due/DueRow.js';
import { dueItemOf } from './dueSource.js';
import { REPEATS, STATUSES } from './labels.js';
import { useBillActions } from './useBillActions.js';

export function BillRow({ bill }) {
  const { find } = useDirectory();
  const actions = useBillActions(bill);
  if (!find(bill.accountId)) return null;

  const item = dueItemOf({ bill }, find);
  if (bill.status !== 'due') {
    const subtitle = `${STATUSES[bill.status]} · due ${day(bill.dueDate, { relative: false })}`;
    return <DueRow item={item} subtitle={subtitle} subtitleTone="muted" valueTone="muted" />;
  }
  const pay = actions && (
    <Button variant="link" label="Pay" aria-label={`Pay ${bill.name}`} onPress={actions.pay} />
  );
  return <DueRow item={item} detail={bill.repeat !== 'none' && REPEATS[bill.repeat]} trailing={pay} />;
}
