import { writeCsv } from './csv.js';
import { fileNameOf } from './document.js';
import { pageOf } from './html/page.js';
import { writeHtml } from './html/writeHtml.js';
import { writeXlsx } from './xlsx/workbook.js';

const RENDERERS = {
  csv: async (document, options) => ({
    content: await writeCsv(document, options),
    mimeType: 'text/csv',
    uti: 'public.comma-separated-values-text',
  }),
  xlsx: async (document, options) => ({
    content: await writeXlsx(document, options),
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    uti: 'org.openxmlformats.spreadsheetml.sheet',
  }),
  pdf: async (document, options) => ({
    html: await writeHtml(document, options),
    page: pageOf(document, options.locale),
  }),
};

/** `{ name, content, mimeType, uti }`, or for a PDF `{ name, html, page }`, which the platform prints. */
export const renderDocument = async (document, format, options = {}) => ({
  name: fileNameOf(document, format),
  ...(await RENDERERS[format](document, options)),
});
