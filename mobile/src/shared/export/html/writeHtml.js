import { formatDay, formatMoney, invalid, sum } from '@household-budget/entities';
import { createBatcher } from '../batches.js';
import { countRows, headingOf, kindOf, PDF_ROW_LIMIT } from '../document.js';
import { escapeMarkup } from '../markup.js';
import { pageOf, styleSheet } from './page.js';

const SHORT_TABLE_ROWS = 6;
// Shares of the page's width, so that the tables of one statement line up. Text takes the rest.
const WIDTHS = { date: 14, money: 16, number: 9 };

function cellHtml(cell, column, locale) {
  const kind = kindOf(cell, column);
  const text = {
    empty: () => '',
    money: () => formatMoney(cell.minor, cell.currency, { locale, style: 'code' }),
    date: () => formatDay(cell, { locale }),
    number: () => cell,
    text: () => cell,
  }[kind]();
  return `<td class="${kind}">${escapeMarkup(text)}</td>`;
}

/** The heading is part of the table's head, so it comes again on each page that the table runs on to. */
function headHtml({ heading, columns }) {
  const fixed = columns.map(({ type }) => WIDTHS[type] ?? 0);
  const textWidth = Math.max(WIDTHS.number, (100 - sum(fixed)) / fixed.filter((width) => !width).length);
  const widths = fixed.map((width) => `<col style="width: ${width || textWidth}%">`);
  const labels = columns.map(
    ({ label, type = 'text' }) => `<th scope="col" class="${type}">${escapeMarkup(label)}</th>`,
  );
  const title =
    heading && `<tr><th class="heading" colspan="${columns.length}">${escapeMarkup(heading)}</th></tr>`;
  return `<colgroup>${widths.join('')}</colgroup><thead>${title || ''}<tr>${labels.join('')}</tr></thead>`;
}

async function tableHtml(section, locale, inBatches) {
  const { columns, rows, totals = [] } = section;
  const rowHtml = (row, className = 'row') =>
    `<tr class="${className}">${columns.map((column, at) => cellHtml(row[at], column, locale)).join('')}</tr>`;

  const lines = [];
  await inBatches(rows, (batch) => lines.push(...batch.map((row) => rowHtml(row))));
  // The last row stays with the totals, so that no page starts with a total alone.
  const last =
    lines.pop() ?? `<tr><td class="nothing" colspan="${columns.length}">Nothing to list.</td></tr>`;
  const ending = last + totals.map((row) => rowHtml(row, 'total')).join('');
  return (
    `<table class="${rows.length <= SHORT_TABLE_ROWS ? 'short' : 'long'}">${headHtml(section)}` +
    `<tbody>${lines.join('')}</tbody><tbody class="ending">${ending}</tbody></table>`
  );
}

/** A page that loads nothing and runs nothing, for the platform to print. */
export async function writeHtml(document, { locale, ...progress } = {}) {
  const rowCount = countRows(document.sections);
  if (rowCount > PDF_ROW_LIMIT) {
    throw invalid(
      'format',
      `A PDF holds up to ${PDF_ROW_LIMIT} rows, and this has ${rowCount}. Choose a shorter period, or export a spreadsheet or CSV.`,
      'too_many_rows',
    );
  }
  const inBatches = createBatcher(rowCount, progress);
  const tables = [];
  for (const section of document.sections) tables.push(await tableHtml(section, locale, inBatches));

  const { title, subtitle, notes = [] } = document;
  return [
    '<!doctype html><html lang="en"><head><meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">`,
    `<title>${escapeMarkup(headingOf(document))}</title>`,
    `<style>${styleSheet(pageOf(document, locale))}</style></head><body>`,
    `<header><h1>${escapeMarkup(title)}</h1>`,
    subtitle ? `<p class="subtitle">${escapeMarkup(subtitle)}</p>` : '',
    ...notes.map((note) => `<p>${escapeMarkup(note)}</p>`),
    `</header>${tables.join('')}</body></html>`,
  ].join('');
}
