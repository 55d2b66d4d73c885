// The one place that decides what a member gets. A row is `{ type, record, deleted }`, and
// `records` is a Ledger (or its `before`) that holds the row's links.
import { declarationOf } from '../records/types.js';

/** Whether the reader gets the row, or would if it were not deleted. */
export const isEntitled = (row, reader, records) =>
  declarationOf(row.type).seenBy(row.record, reader, records.find);

export const sees = (row, reader, records) => row != null && !row.deleted && isEntitled(row, reader, records);

/** The reader's view of a row, built from the list of fields that they may have, or null. */
export function viewOf(row, reader, records) {
  if (!sees(row, reader, records)) return null;
  const { viewFields, blank, hideableFields, mask } = declarationOf(row.type);
  const { only = viewFields, replace } = mask?.(row.record, reader, records.find) ?? {};

  const view = only === viewFields ? { ...blank } : {};
  for (const key of only) view[key] = row.record[key] ?? null;
  const ifSeen = (id) => (sees(records.row(id), reader, records) ? id : null);
  for (const [key, kind] of hideableFields) {
    if (view[key]) view[key] = kind.mapLinks(view[key], ifSeen);
  }
  return Object.assign(view, replace);
}
