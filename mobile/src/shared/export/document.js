// A document is described once and written as any format:
//
//   { title, subtitle?, notes?: [line], sectionLabel?,
//     sections: [{ heading?, columns: [{ label, type? }], rows: [[cell]], totals?: [[cell]], summary? }] }
//
// A column's type is `text` (the default), `date`, `money` or `number`. Their cells are a string, a
// `YYYY-MM-DD` day, `{ minor, currency }`, and a Number or decimal string. Any cell may be null.
// `summary` marks a section that only adds up the others.
import { isDay, sum } from '@household-budget/entities';

// About 150 pages. Past that, printing can run a phone out of memory.
export const PDF_ROW_LIMIT = 5000;

const DECIMAL = /^-?\d+(\.\d+)?$/;
const FILE_NAME_LENGTH = 60;

/** What a cell holds. Not always its column's type: "Total" may stand under the dates. */
export function kindOf(cell, column) {
  if (cell == null || cell === '') return 'empty';
  if (typeof cell === 'object') return 'money';
  if (column.type === 'date' && isDay(cell)) return 'date';
  if (column.type === 'number' && DECIMAL.test(cell)) return 'number';
  return 'text';
}

export const isFigure = (column) => column.type === 'money' || column.type === 'number';

export const countRows = (sections) => sum(sections.map(({ rows }) => rows.length));

export const headingOf = ({ title, subtitle }) => [title, subtitle].filter(Boolean).join(' - ');

/** Cuts between characters, so that no half of an emoji is left. */
export const shorten = (text, length) => text.slice(0, length).replace(/[\ud800-\udbff]$/, '');

/** A name that every file system takes, and that a `file://` address does not misread. */
export function fileNameOf(document, extension) {
  const words = headingOf(document).replace(/[\u0000-\u001f\\/:*?"<>|#%[\]{}^`\s]+/g, ' ');
  const name = shorten(words, FILE_NAME_LENGTH).replace(/^[. ]+|[. ]+$/g, '');
  return `${name || 'Export'}.${extension}`;
}
