import { createBatcher } from '../../shared/export/batches.js';
import { listEntries } from '../entries/api.js';

const PAGE = 500;

/**
 * The rows that `rowsOf(entry)` gives for each matching entry, oldest first. It reads a page at a time,
 * and leaves the screen free in between. About `count` entries are expected, for `onProgress`.
 */
export async function readEntryRows(store, filter, rowsOf, { count, ...options }) {
  const inBatches = createBatcher(count, options);
  const rows = [];
  let after = null;
  do {
    const page = await listEntries(store, filter, { after, limit: PAGE });
    await inBatches(page.entries, (entries) =>
      rows.push(...entries.flatMap((entry) => rowsOf(entry).reverse())),
    );
    after = page.next;
  } while (after);
  return rows.reverse();
}
