import { sharePdf } from '../platform/pdf';
import { shareFile } from '../platform/share';
import { renderDocument } from './renderDocument.js';

/**
 * Writes `document` (see document.js) as `pdf`, `xlsx` or `csv`, and hands it to the share sheet, or on
 * the web to a download or the print dialog. Takes `{ locale, onProgress, signal }`.
 */
export async function exportDocument(document, format, options = {}) {
  const file = await renderDocument(document, format, options);
  if (options.signal?.aborted) return;
  await (format === 'pdf' ? sharePdf(file) : shareFile(file));
}
