// No single label can be trusted, so each figure collects evidence: what it is called, whether it
// was paid, and whether the receipt's own arithmetic arrives at it.
import { sum } from '../money/index.js';
import { LABELS, TAX_TABLE } from './vocabulary.js';

const WEIGHTS = { due: 6, total: 4, paid: 2.5, amount: 2, subtotal: 1, cash: 1 };
const ADDS_UP = 3;

export const labelOf = (row) => LABELS.find(([, pattern]) => pattern.test(row.folded))?.[0];

const isBareFigure = (row) => row && !/\p{L}{4}/u.test(row.text) && row.prices.length === 1;

function figureOf(row, next, label) {
  const clear = row.prices.filter(({ isClear }) => isClear);
  if (clear.length > 0) return clear.at(-1);
  if (isBareFigure(next) && next.prices[0].isClear) return next.prices[0];
  return ['due', 'total'].includes(label) && /\d$/.test(row.text) ? row.prices.at(-1) : undefined;
}

function labelledFigures(rows) {
  const tableAt = rows.findIndex(({ folded }) => TAX_TABLE.test(folded));
  return rows.flatMap((row, index) => {
    const label = labelOf(row);
    const figure = label && figureOf(row, rows[index + 1], label);
    if (!figure) return [];
    const isInTable = label === 'total' && tableAt >= 0 && index > tableAt && index <= tableAt + 5;
    const isDoubtful = isInTable || !figure.isClear || row.prices.filter(({ isClear }) => isClear).length > 1;
    return { ...figure, label, index, weight: (WEIGHTS[label] ?? 0) * (isDoubtful ? 0.4 : 1) };
  });
}

/** The results of the receipt's own sums: cash less change, and a figure plus what is added after it. */
function resultsOf(figures) {
  const all = (...labels) => figures.filter(({ label }) => labels.includes(label));
  const afterChange = all('change').flatMap((change) =>
    all('cash', 'paid').map(({ minor }) => minor - change.minor),
  );
  const afterAdding = (label) =>
    all(label).flatMap(({ minor: extra, index }) => {
      const base = all('subtotal', 'total', 'due', 'amount').findLast((figure) => figure.index < index);
      if (!base || extra === 0) return [];
      return label === 'rounding' ? [base.minor + extra, base.minor - extra] : base.minor + extra;
    });
  return [afterChange, ...['tax', 'tip', 'rounding'].map(afterAdding)];
}

/** A payment screen shows its amount in the largest type; on an unlabelled slip it is the largest figure. */
function mostProminent(rows) {
  const prices = rows
    .filter((row) => !['other', 'change', 'discount'].includes(labelOf(row)))
    .flatMap(({ prices: inRow, height }) => inRow.map((price) => ({ ...price, height })))
    .filter(({ isClear, minor }) => isClear && minor > 0);
  const tallest = Math.max(...prices.map(({ height }) => height));
  const prominent = prices.filter(({ height }) => height >= tallest * 0.7);
  const signed = prominent.filter(({ hasSign }) => hasSign);
  return (signed.length > 0 ? signed : prominent).sort((a, b) => b.minor - a.minor)[0]?.minor ?? null;
}

/** The amount paid in minor units, or null. */
export function findTotal(rows) {
  const figures = labelledFigures(rows);
  const results = resultsOf(figures);
  const candidates = figures.filter(({ weight, minor }) => weight > 0 && minor > 0);
  const scoreOf = ({ minor }) => {
    const weights = Object.keys(WEIGHTS).map((label) =>
      Math.max(
        0,
        ...candidates.filter((one) => one.minor === minor && one.label === label).map(({ weight }) => weight),
      ),
    );
    return sum(weights) + ADDS_UP * results.filter((values) => values.includes(minor)).length;
  };
  const [best] = candidates
    .map((figure) => ({ ...figure, score: scoreOf(figure) }))
    .sort((a, b) => b.score - a.score || b.minor - a.minor);
  return best?.minor ?? mostProminent(rows);
}
