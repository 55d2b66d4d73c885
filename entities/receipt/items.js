import { fromMinor, multiply, parseDecimal, sum } from '../money/index.js';
import { labelOf } from './total.js';

const COUNT_BEFORE_NAME = /^[* ]*(\d\d?) ?x? +(?=\D)/i;
const QUANTITY = /(?:^|\s)(\d{1,3}(?:[.,]\d{1,3})?)(?=\s|[x@*]|kg)/gi;
const SUMMARY = ['subtotal', 'total', 'due'];

/** The words of a row, without its codes and the figures that end it. */
function nameIn(text) {
  const words = text.split(/\s+/).filter((word) => !/\d{5}/.test(word));
  const name = words.slice(0, words.findLastIndex((word) => /\p{L}{3}/u.test(word)) + 1).join(' ');
  return name.replace(/^[^\p{L}\d]+/u, '');
}

/** A quantity and a unit price on the row whose product is its amount: "2 x 1.99  3.98". */
function findBreakdown(row, amount) {
  const quantities = [...row.text.matchAll(QUANTITY)].flatMap(
    ({ 1: text }) => parseDecimal(text.replace(',', '.'), { locale: 'en' }).value ?? [],
  );
  const units = row.prices.filter((price) => price !== amount && price.isClear);
  const pairs = units.flatMap(({ minor }) => quantities.map((qty) => ({ qty, minor })));
  return pairs.find(({ qty, minor }) => multiply(minor, qty) === amount.minor);
}

function readItem(row, above) {
  const amount = row.prices.findLast(({ isClear }) => isClear);
  if (!amount || amount.minor === 0 || amount.isNegative || labelOf(row)) return null;
  const hasOwnName = /\p{L}{3}/u.test(row.text);
  if (!hasOwnName && (!above || labelOf(above) || above.prices.some(({ isClear }) => isClear))) return null;
  const text = hasOwnName ? row.text : above.text;
  const count = Number(text.match(COUNT_BEFORE_NAME)?.[1]);
  const counted = count > 0 &&
    amount.minor % count === 0 && { qty: String(count), minor: amount.minor / count };
  const { qty, minor } = findBreakdown(row, amount) ?? (counted || { qty: '1', minor: amount.minor });
  const name = nameIn(qty === String(count) ? text.replace(COUNT_BEFORE_NAME, '') : text);
  return name ? { name, qty, minor, amount: amount.minor } : null;
}

/** The items above the summary, but only if they add up to a figure in it: a partial list would mislead. */
export function findLineItems(rows, total, currency) {
  const end = rows.findIndex(
    (row) => SUMMARY.includes(labelOf(row)) && row.prices.some(({ isClear }) => isClear),
  );
  if (end < 0) return [];
  const items = rows.slice(0, end).flatMap((row, index) => readItem(row, rows[index - 1]) ?? []);
  const itemsTotal = sum(items.map(({ amount }) => amount));
  const addsUp = itemsTotal === total || rows[end].prices.some(({ minor }) => minor === itemsTotal);
  return addsUp
    ? items.map(({ name, qty, minor }) => ({ name, qty, price: fromMinor(minor, currency) }))
    : [];
}
