import { daysBetween, decimalsOf, fromMinor } from '@household-budget/entities';
import { kindOf, shorten } from '../document.js';
import { escapeMarkup } from '../markup.js';
import { styleOf } from './styles.js';

const CELL_LENGTH = 32_767;
const DAY_ZERO = '1899-12-30';
// Excel believes in 29 February 1900, so programs disagree about earlier dates. Those stay text.
const FIRST_SAFE_DAY = '1900-03-01';

/** 0 is A, 26 is AA. */
export const columnName = (index) =>
  (index >= 26 ? columnName(Math.floor(index / 26) - 1) : '') + String.fromCharCode(65 + (index % 26));

// Excel reads `_x0041_` as "A" unless its underscore is itself escaped.
const escapeText = (text) =>
  escapeMarkup(shorten(String(text), CELL_LENGTH)).replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_');

/** An inline string is never run as a formula, whatever it starts with. */
export const textCell = (address, text, look) =>
  `<c r="${address}" s="${styleOf(look)}" t="inlineStr"><is><t xml:space="preserve">${escapeText(text)}</t></is></c>`;

export function dataCell(address, cell, column, look) {
  const number = (value, format) => `<c r="${address}" s="${styleOf(look, format)}"><v>${value}</v></c>`;
  const kind = kindOf(cell, column);
  if (kind === 'empty') return look === 'plain' ? '' : `<c r="${address}" s="${styleOf(look)}"/>`;
  if (kind === 'number') return number(cell);
  if (kind === 'date' && cell >= FIRST_SAFE_DAY) return number(daysBetween(DAY_ZERO, cell), 'date');
  if (kind === 'money') {
    return number(fromMinor(cell.minor, cell.currency), `decimals${decimalsOf(cell.currency)}`);
  }
  return textCell(address, cell, look);
}
