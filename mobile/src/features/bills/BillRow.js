import { plainDay } from '../../shared/format.js';
import { useDirectory } from '../../shared/store/hooks.js';
import { Button, useRoom } from '../../shared/ui/index.js';
import { DueRow } from '../due/DueRow.js';
import { dueItemOf } from './dueSource.js';
import { REPEATS, STATUSES } from './labels.js';
import { useBillActions } from './useBillActions.js';

const [DOUBLE_TAP_MS, ROOM_FOR_ICON] = [700, 360];

let lastTapAt = 0;

/** A paid row makes way for the next one, which the second half of a double tap would pay too. */
function unlessDoubleTap(pay) {
  const isRepeat = Date.now() - lastTapAt < DOUBLE_TAP_MS;
  lastTapAt = Date.now();
  return isRepeat ? undefined : pay();
}

export function BillRow({ bill }) {
  const { width, scale } = useRoom();
  const { find } = useDirectory();
  const actions = useBillActions(bill);
  if (!find(bill.accountId)) return null;

  const item = dueItemOf({ bill }, find);
  if (bill.status !== 'due') {
    const subtitle = `${STATUSES[bill.status]} · due ${plainDay(bill.dueDate)}`;
    return <DueRow item={item} subtitle={subtitle} subtitleTone="muted" valueTone="muted" />;
  }
  const pay = actions && (
    <Button
      variant="link"
      label="Pay"
      aria-label={`Pay ${bill.name}`}
      onPress={() => unlessDoubleTap(actions.pay)}
    />
  );
  const icon = pay && width / scale < ROOM_FOR_ICON ? null : item.icon;
  return (
    <DueRow item={item} icon={icon} detail={bill.repeat !== 'none' && REPEATS[bill.repeat]} trailing={pay} />
  );
}
