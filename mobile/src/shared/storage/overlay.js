// The phone shows the server's records with its queued Saves applied on top. New records from the
// server go in underneath: lift the Saves off, store the records, and apply the Saves again.
import { ANYONE, applyChanges, isEntitled, Ledger, RuleError } from '@household-budget/entities';
import { asRow, replaceRows, sourceOf } from './records.js';

const idsOf = (rows) => rows.map(({ record }) => record.id);

/** Runs the server's own rules over a Save. Gives its results and the rows that it would change. */
export async function rehearse(ledger, changes, writer) {
  const results = await applyChanges(ledger, changes, { writer, now: Infinity });
  return { results, rows: ledger.changedRows() };
}

/** The rows that a rehearsal would show to other members, and that they do not get now. */
export const publishedRows = (ledger) =>
  ledger.changedRows().filter((row) => {
    const before = ledger.before.row(row.record.id);
    return isEntitled(row, ANYONE, ledger) && !(before && isEntitled(before, ANYONE, ledger.before));
  });

export async function layOver(sql, rows) {
  await sql.run(
    `INSERT OR IGNORE INTO confirmed
     SELECT value->>0, value->>1, body FROM json_each(?) LEFT JOIN records ON records.id = value->>0`,
    [JSON.stringify(rows.map(({ type, record }) => [record.id, type]))],
  );
  await replaceRows(sql, idsOf(rows), rows);
}

/** Puts back what the server last sent. Gives the types of record that this touched. */
export async function liftOff(sql) {
  const confirmed = await sql.all('SELECT * FROM confirmed');
  if (confirmed.length === 0) return [];
  const ids = confirmed.map(({ id }) => id);
  await replaceRows(sql, ids, confirmed.filter(({ body }) => body).map(asRow));
  await sql.run('DELETE FROM confirmed');
  return confirmed.map(({ type }) => type);
}

/** Applies Saves in order. Gives the types of record that this touched. */
export async function replay(sql, saves, writer) {
  const types = [];
  for (const { changes } of saves) {
    try {
      const { rows } = await rehearse(new Ledger(sourceOf(sql)), changes, writer);
      await layOver(sql, rows);
      types.push(...rows.map(({ type }) => type));
    } catch (error) {
      // The server has the last word on a Save that no longer fits, and gives the reason.
      if (!(error instanceof RuleError)) throw error;
    }
  }
  return types;
}
