import { isNarrower } from '../access/audiences.js';
import { isViewer } from '../access/roles.js';
import { isEntitled } from '../access/view.js';
import { forbidden, invalid, RuleError } from '../errors.js';
import { LIMITS } from '../limits.js';
import { linksOf } from '../records/links.js';
import { authorize } from './authorize.js';
import { deletedHomeOf, deleteRow, keepRow } from './cascades.js';
import { isSameContent, stampedRow, timingOf } from './lastWrite.js';
import { dropOtherAllocations, isVacated, watchRaces } from './races.js';
import { readEnvelope, readRecord } from './readChange.js';

/** An out-of-date phone must not publish a record by moving it back to where it once was. */
function publishesUnknowingly(change, stored, next, find) {
  const isShared = (record) => find(record.accountId)?.visibility === 'shared';
  return isShared(next) && !isShared(stored) && change.accountIdWas !== stored.accountId;
}

async function applyDeletion(change, row, push) {
  const { declaration } = change;
  const { ledger, writer } = push;
  if (row) await authorize(declaration, { stored: row.record }, writer, ledger);
  else if (isViewer(writer)) throw forbidden('Viewers can record only on their own only-me accounts.');
  if (declaration.archivedOnly) {
    throw invalid('deleted', `This ${declaration.noun} can be archived, but not deleted.`);
  }
  if (!row) return 'applied';

  const timing = timingOf(change, row, writer);
  if (timing !== 'later') return timing === 'same' && row.deleted ? 'applied' : 'stale';
  if (declaration.goesWith.includes('entryId') && push.staleIds.has(row.record.entryId)) return 'stale';
  await declaration.checkDeletion?.(row.record, ledger);
  await deleteRow(ledger, stampedRow(change, row.record, row, push));
  return 'applied';
}

/** Narrowing wins even from a write that lost. The rest of that write does not. */
async function applyLosingWrite({ type, declaration }, row, next, { ledger }) {
  if (!isNarrower(next.visibility, row.record.visibility)) return 'stale';
  const narrowed = { ...row.record, visibility: next.visibility };
  await declaration.checkAgainst?.(narrowed, row.record, ledger);
  ledger.put({ ...row, record: narrowed });
  return !row.deleted && isSameContent(type, narrowed, next) ? 'applied' : 'stale';
}

async function applyWrite(change, row, push) {
  const { type, declaration } = change;
  const { ledger, writer } = push;
  const stored = row && !isVacated(row, writer, ledger.find) ? row.record : undefined;
  const refuseMasked = stored && declaration.mask?.(stored, writer, ledger.find);
  if (refuseMasked) throw forbidden(`You are not allowed to change this ${declaration.noun}.`);

  const overruled = push.overruled.get(change.record);
  if (overruled === null) return 'stale';
  const next = Object.assign(readRecord(change, stored, writer, ledger), overruled);
  if (
    stored &&
    isNarrower(stored.visibility, next.visibility) &&
    change.visibilityWas !== stored.visibility
  ) {
    next.visibility = stored.visibility;
  }
  const timing = timingOf(change, row, writer);
  const isRetry = timing === 'same' && !row.deleted && isSameContent(type, stored, next);
  if (push.races.comesSecond(change, row)) return isRetry ? 'applied' : push.races.lose(change);

  await authorize(declaration, { stored, next }, writer, ledger);
  if (isRetry) return 'applied';
  if (timing !== 'later') return applyLosingWrite(change, row, next, push);
  if (push.staleIds.has(next.entryId) || deletedHomeOf(type, next, ledger)) return 'stale';
  if (stored && publishesUnknowingly(change, stored, next, ledger.find)) return 'stale';

  await declaration.checkAgainst?.(next, stored, ledger);
  await dropOtherAllocations(change, push);
  await keepRow(ledger, stampedRow(change, next, row, push));
  return 'applied';
}

function applyChange(change, push) {
  const row = push.ledger.row(change.id);
  if (row && !isEntitled(row, push.writer, push.ledger))
    throw forbidden('You are not allowed to use this id.', 'id');
  if (row && row.type !== change.type) throw invalid('id', 'This id belongs to another type of record.');
  if (push.races.undoesLoser(change)) return 'stale';
  return change.isDeletion ? applyDeletion(change, row, push) : applyWrite(change, row, push);
}

function blame(error, change) {
  const id = change?.record?.id;
  if (error instanceof RuleError && typeof id === 'string' && id.length <= LIMITS.nameLength) error.id = id;
  return error;
}

/** What is known of a push as a whole, so that the order of its parts does not matter. */
function survey(changes, writer, ledger) {
  const records = changes.map(({ record }) => record);
  const overruledBy = ({ declaration, record }) =>
    declaration.overrules?.(record, records, ledger, writer) ?? [];
  const isOutdated = (change) => {
    const row = ledger.row(change.id);
    return (
      row?.type === 'entry' && isEntitled(row, writer, ledger) && timingOf(change, row, writer) === 'earlier'
    );
  };
  return {
    races: watchRaces(changes, ledger),
    overruled: new Map(changes.flatMap(overruledBy)),
    staleIds: new Set(changes.filter(isOutdated).map(({ id }) => id)),
  };
}

/**
 * Applies a push to a ledger and gives `{ id, status }` for each change. On a RuleError the ledger
 * must be thrown away, which makes the push all or nothing. The server and the phone both run this.
 *
 * `writer` is a member record, and `now` is the present in milliseconds.
 */
export async function applyChanges(ledger, inputs, { writer, now }) {
  const changes = inputs.map((input) => {
    try {
      return readEnvelope(input);
    } catch (error) {
      throw blame(error, input);
    }
  });
  await ledger.load(
    changes.flatMap(({ id, type, record }) => [id, ...linksOf(type, record).map((link) => link.id)]),
  );

  const push = { ledger, writer, now, ...survey(changes, writer, ledger) };

  const results = [];
  for (const change of changes) {
    try {
      const status = await applyChange(change, push);
      push.staleIds[status === 'stale' ? 'add' : 'delete'](change.id);
      results.push({ id: change.id, status });
    } catch (error) {
      throw blame(error, change);
    }
  }
  return results;
}
