/** The days from `from` to `to` on which something was recorded. */
export async function daysWithEntries(store, { from, to }) {
  const rows = await store.select('SELECT DISTINCT day FROM entries WHERE day BETWEEN ? AND ?', [from, to]);
  return rows.map(({ day }) => day);
}
