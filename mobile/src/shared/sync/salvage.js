// Money that moved must be recorded even if the bill, list or pocket that its Save also touches was
// hidden meanwhile. The server has to refuse such a Save just as it would a guess at a hidden id, so
// the phone sends it again without that part, as if it had been deleted.
import { nextOccurrenceId } from '@household-budget/entities';

const OPTIONAL_LINKS = ['plannedPaymentId', 'refundOf'];
const COMPANION_TYPES = ['plannedPayment', 'cardBill', 'listItem'];

export const isHiddenId = ({ status, field }) => status === 403 && field === 'id';

/** Without the bill to say who paid first, a payment must not overwrite another phone's. */
function withoutBill(changes, billId) {
  const kept = changes.filter(({ record }) => ![billId, nextOccurrenceId(billId)].includes(record.id));
  if (kept.length === changes.length) return changes;
  return kept.map((change) => (change.type === 'entry' ? { ...change, onlyIfNew: true } : change));
}

/** The changes to send instead of those that got `error`, or null if what is hidden was the point of them. */
export function salvage(changes, error) {
  const blamed = changes.find(({ record }) => record.id === error.id);
  if (!blamed || !(isHiddenId(error) || error.code === 'unknown_reference')) return null;
  const { type, record } = blamed;

  if (type === 'entry' && OPTIONAL_LINKS.includes(error.field) && record[error.field]) {
    const unlinked = { ...blamed, record: { ...record, [error.field]: null } };
    return withoutBill(
      changes.map((change) => (change === blamed ? unlinked : change)),
      record[error.field],
    );
  }
  const entries = changes.filter((change) => change.type === 'entry' && change !== blamed);
  if (entries.some((entry) => entry.record.id === record.entryId && entry.record.kind === 'income')) {
    return changes.filter((change) => change !== blamed);
  }
  if (entries.length === 0 || !COMPANION_TYPES.includes(type)) return null;
  return type === 'listItem'
    ? changes.filter((change) => change.type !== type)
    : withoutBill(changes, record.id);
}
