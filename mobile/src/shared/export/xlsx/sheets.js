import { withCurrencyColumns } from '../currencyColumns.js';
import { isFigure, shorten } from '../document.js';
import { columnName, dataCell, textCell } from './cells.js';

const NAME_LENGTH = 27; // Excel allows 31, and a repeated name needs room for its number.
const TITLE_HEIGHT = ' ht="24" customHeight="1"';
const WIDTH = { least: 12, most: 50, padding: 3, sampledRows: 200 };

const shapeOf = ({ columns }) => JSON.stringify(columns.map(({ label, type }) => [label, type]));

function uniqueName(wanted, taken) {
  const legal = shorten(wanted.replace(/[\u0000-\u001f\\/?*:[\]\s]+/g, ' '), NAME_LENGTH);
  const base = legal.replace(/^[' ]+|[' ]+$/g, '') || 'Sheet';
  let name = base;
  for (let count = 2; taken.has(name.toLowerCase()); count += 1) name = `${base} ${count}`;
  taken.add(name.toLowerCase());
  return name;
}

/** Neighbouring sections with the same columns share a sheet, as the recipients of a statement do. */
export function sheetsOf(document) {
  const groups = [];
  for (const section of withCurrencyColumns(document.sections)) {
    const group = groups.at(-1);
    if (group && shapeOf(group[0]) === shapeOf(section)) group.push(section);
    else groups.push([section]);
  }
  if (groups.length === 0) groups.push([]);

  const taken = new Set(['history']); // Reserved by Excel.
  return groups.map((sections) => ({
    name: uniqueName((sections.length === 1 && sections[0].heading) || document.title, taken),
    sections,
  }));
}

function lengthOf(cell) {
  if (cell?.currency) return Math.ceil(String(cell.minor).length * (4 / 3));
  return String(cell ?? '').length;
}

function columnWidths(sections) {
  const rows = sections.flatMap((section) =>
    section.rows.slice(0, WIDTH.sampledRows).concat(section.totals ?? []),
  );
  const widths = sections[0].columns.map(({ label, read }, index) => {
    const longest = rows.reduce((most, row) => Math.max(most, lengthOf(read(row))), label.length);
    const width = Math.min(WIDTH.most, Math.max(WIDTH.least, longest + WIDTH.padding));
    return `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`;
  });
  return `<cols>${widths.join('')}</cols>`;
}

/** Passes one sheet's XML to `write`, piece by piece. Each sheet says what document it is part of. */
export async function writeSheet(document, { sections }, write, inBatches) {
  let rowNumber = 0;
  const row = (values, cellOf) => {
    rowNumber += 1;
    const cells = values.map((value, index) => cellOf(columnName(index) + rowNumber, value, index));
    const height = rowNumber === 1 ? TITLE_HEIGHT : '';
    return `<row r="${rowNumber}"${height}>${cells.join('')}</row>`;
  };
  const line = (text, look) => (text ? row([text], (address) => textCell(address, text, look)) : '');
  const header = (columns) =>
    row(columns, (address, column) =>
      textCell(address, column.label, isFigure(column) ? 'figureHeader' : 'header'),
    );

  write('<sheetPr><pageSetUpPr fitToPage="1"/></sheetPr><sheetFormatPr defaultRowHeight="15"/>');
  write(`${sections.length > 0 ? columnWidths(sections) : ''}<sheetData>`);
  write(line(document.title, 'title') + line(document.subtitle, 'heading'));
  for (const note of document.notes ?? []) write(line(note, 'plain'));

  for (const { heading, columns, rows, totals = [], cellsOf } of sections) {
    const lines = (values, look) =>
      values
        .map((cells) =>
          row(cellsOf(cells), (address, cell, at) => dataCell(address, cell, columns[at], look)),
        )
        .join('');
    write(row([]) + line(heading, 'heading') + header(columns));
    await inBatches(rows, (batch) => write(lines(batch, 'plain')));
    write(lines(totals, 'total'));
  }
  write('</sheetData><pageSetup fitToHeight="0"/>');
}
