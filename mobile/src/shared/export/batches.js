const BATCH_ROWS = 100;
const BUSY_MS = 30;

/**
 * Phones have no worker threads, so long exports take turns with the screen. Returns
 * `inBatches(rows, write)`, which reports progress from 0 to 1 and stops when `signal` aborts.
 */
export function createBatcher(totalRows, { onProgress, signal } = {}) {
  let written = 0;
  let busySince = 0;

  return async function inBatches(rows, write) {
    for (let start = 0; start < rows.length; start += BATCH_ROWS) {
      const batch = rows.slice(start, start + BATCH_ROWS);
      write(batch);
      written += batch.length;
      // A pause costs a frame on a phone, so it is taken by the clock and not after every batch.
      if (written === totalRows || Date.now() - busySince >= BUSY_MS) {
        onProgress?.(written / totalRows);
        await new Promise((resolve) => setTimeout(resolve));
        busySince = Date.now();
      }
      if (signal?.aborted) throw new Error('The export was cancelled.');
    }
  };
}
