// Last write wins, on clocks that cannot be trusted.
import { v5 } from 'uuid';
import { declarationOf } from '../records/types.js';

const REMEMBERED_WRITES = 50;

const timeOf = (row) => (row?.record.updatedAt ? Date.parse(row.record.updatedAt) : -Infinity);

const fingerprintOf = (change, writer) => v5(JSON.stringify([writer.id, change.record]), v5.URL);

/** Whether two records say the same, whoever wrote them and when. One from an earlier release may lack a field. */
export const isSameContent = (type, a, b) =>
  declarationOf(type).fieldList.every(
    ([field]) => JSON.stringify(a[field] ?? null) === JSON.stringify(b[field] ?? null),
  );

/** 'later', 'same' or 'earlier' than the stored row. A retry of a write from the future is the 'same'. */
export function timingOf(change, row, writer) {
  if (row?.futureWrites?.includes(fingerprintOf(change, writer))) return 'same';
  if (change.time === timeOf(row)) return 'same';
  return change.time > timeOf(row) ? 'later' : 'earlier';
}

/**
 * The row that stores `record` as written by `change`. A time in the future is stored as `now`, so
 * that a wrong clock cannot lock a record, and is remembered so that its retry is not a new write.
 */
export function stampedRow(change, record, row, { writer, now }) {
  const time = Math.min(change.time, Math.max(now, timeOf(row) + 1));
  const stamped = {
    ...row,
    type: change.type,
    record: { ...record, updatedBy: writer.id, updatedAt: new Date(time).toISOString() },
  };
  if (row && change.declaration.overrules) stamped.edited = true;
  if (time < change.time) {
    stamped.futureWrites = [...(row?.futureWrites ?? []), fingerprintOf(change, writer)].slice(
      -REMEMBERED_WRITES,
    );
  }
  return stamped;
}
