import { fromMinor } from '@household-budget/entities';
import Papa from 'papaparse';
import { createBatcher } from './batches.js';
import { withCurrencyColumns } from './currencyColumns.js';
import { countRows } from './document.js';

// Without it, Excel reads the file in the computer's legacy encoding.
const BYTE_ORDER_MARK = '\ufeff';

const OPTIONS = {
  // Papaparse's own pattern would also turn -12.50 into text.
  escapeFormulae: /^(?!-\d+(\.\d+)?$)(\s*[=+\-@]|[\t\r])/,
  // Many spreadsheet programs split on these too.
  quotes: (value) => /[;\t]/.test(value),
};

const linesOf = (rows) => `${Papa.unparse(rows, OPTIONS)}\r\n`;

const plain = (cell) => (cell?.currency ? fromMinor(cell.minor, cell.currency) : cell);

/** A second column with the same label gets a number, so that neither is lost. */
const labelsOf = ({ columns }) =>
  columns.map(({ label }, index) => {
    const earlier = columns.slice(0, index).filter((column) => column.label === label).length;
    return earlier ? `${label} ${earlier + 1}` : label;
  });

/**
 * One rectangular table, for other programs to read. Sections share the columns that have the same
 * label. Notes, totals and summaries are left out, so adding up a column counts nothing twice.
 */
export async function writeCsv(document, options) {
  const details = document.sections.filter(({ summary }) => !summary);
  const sections = withCurrencyColumns(details.length > 0 ? details : document.sections);
  const labels = [...new Set(sections.flatMap(labelsOf))];
  const sectionLabel = document.sectionLabel ?? (sections.length > 1 ? 'Section' : null);
  const inBatches = createBatcher(countRows(sections), options);

  const parts = [BYTE_ORDER_MARK, linesOf([sectionLabel ? [sectionLabel, ...labels] : labels])];
  for (const section of sections) {
    const lead = sectionLabel ? [section.heading] : [];
    const ownLabels = labelsOf(section);
    const columns = labels.map((label) => section.columns[ownLabels.indexOf(label)]);
    const fieldsOf = (row) => [...lead, ...columns.map((column) => plain(column?.read(row)))];
    await inBatches(section.rows, (rows) => parts.push(linesOf(rows.map(fieldsOf))));
  }
  return parts.join('');
}
