import { isEntitled, sees } from '../access/view.js';
import { isDay } from '../dates/days.js';
import { forbidden, invalid } from '../errors.js';
import { fromMinor } from '../money/amounts.js';
import { isId, isObject, readField } from '../records/fields.js';
import { declarationOf } from '../records/types.js';

const TIMESTAMP = /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)$/;

/** Checks what every change has, and gives its id and time in their one spelling. */
export function readEnvelope(change) {
  if (!isObject(change) || !isObject(change.record))
    throw invalid('record', 'A change needs a type and a record.');
  const { type, record } = change;
  const declaration = declarationOf(type);
  if (!declaration) throw invalid('type', 'There is no such type of record.');
  if (declaration.readOnly) throw forbidden(`A ${type} cannot be changed by sync.`);
  if (!isId(record.id)) throw invalid('id', 'A record needs a uuid as its id.');

  const { updatedAt, deleted } = record;
  const time = typeof updatedAt === 'string' && TIMESTAMP.test(updatedAt) ? Date.parse(updatedAt) : NaN;
  if (Number.isNaN(time) || !isDay(updatedAt.slice(0, 10))) {
    throw invalid('updatedAt', 'A record needs an updatedAt such as 2027-01-31T09:30:00Z.');
  }
  if (deleted != null && typeof deleted !== 'boolean')
    throw invalid('deleted', 'Deleted must be true or false.');
  return { ...change, declaration, id: record.id.toLowerCase(), time, isDeletion: deleted === true };
}

function readFields({ declaration, record: input }, record, writer, ledger) {
  const context = {
    find: ledger.find,
    currency: () => declaration.currencyOf(record, ledger.find),
    isKnown(id, type) {
      const row = ledger.row(id);
      return row?.type === type && isEntitled(row, writer, ledger);
    },
  };
  for (const [field, kind] of declaration.fieldList) {
    context.field = field;
    record[field] = readField(kind, input[field], record, context);
  }
}

/** The writer never saw these links, so their absence from the edit does not mean "remove". */
function keepHiddenLinks(declaration, record, stored, writer, ledger) {
  const ifSeen = (id) => (sees(ledger.row(id), writer, ledger) ? id : null);
  for (const [field, kind] of declaration.hideableFields) {
    if (kind.isLink) {
      if (!record[field] && stored[field] && !ifSeen(stored[field])) record[field] = stored[field];
      continue;
    }
    const named = JSON.stringify(record[field]);
    const merged = [...record[field]];
    stored[field].forEach((part, index) => {
      const isHidden = kind.mapLinks([part], ifSeen).length === 0;
      if (isHidden && !named.includes(JSON.stringify(part))) merged.splice(index, 0, part);
    });
    record[field] = merged;
  }
}

/** The whole record that a change asks for: its checked fields, with what only the server sets. */
export function readRecord(change, stored, writer, ledger) {
  const { declaration, id } = change;
  const record = {
    ...declaration.blank,
    id,
    householdId: writer.householdId,
    createdBy: stored?.createdBy ?? writer.id,
  };
  if (declaration.owned) record.ownerMemberId = stored?.ownerMemberId ?? writer.id;

  readFields(change, record, writer, ledger);
  Object.assign(record, declaration.fill?.(record, stored, writer, ledger.find));
  for (const [field, kind] of stored ? declaration.fieldList : []) {
    if (kind.fixed && record[field] !== stored[field]) {
      throw invalid(field, `${kind.label} cannot be changed once the ${declaration.noun} exists.`);
    }
  }
  declaration.check?.(record, ledger.find);
  if (stored) keepHiddenLinks(declaration, record, stored, writer, ledger);

  for (const [field, kind] of declaration.derivedList) {
    const initial = kind.isTotal ? fromMinor(0, declaration.currencyOf(record, ledger.find)) : kind.unset;
    record[field] = stored?.[field] ?? initial;
  }
  return record;
}
