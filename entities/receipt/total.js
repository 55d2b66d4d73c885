// No single label can be trusted, so each figure collects evidence: what it is called, whether it
// was paid, and whether the receipt's own arithmetic arrives at it.
import { sum } from '../money/index.js';
import { LABELS, TAX_TABLE } from './vocabulary.js';

const LABEL_WEIGHTS = { due: 6, total: 4, paid: 2.5, amount: 2, subtotal: 1, cash: 1 };
const RESULT_WEIGHTS = { change: 3.5, rounding: 3, tip: 3, tax: 1.5 };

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
    return { ...figure, label, index, weight: (LABEL_WEIGHTS[label] ?? 0) * (isDoubtful ? 0.4 : 1) };
  });
}

/** What the receipt's own sums come to, as `{ minor, label }`: cash less change, or a figure plus what follows it. */
function resultsOf(figures) {
  const all = (...labels) => figures.filter(({ label }) => labels.includes(label));
  const afterChange = all('change').flatMap((change) =>
    all('cash', 'paid').map(({ minor }) => ({ label: 'change', minor: minor - change.minor })),
  );
  const afterExtras = all('tax', 'tip', 'rounding').flatMap(({ label, minor: extra, index }) => {
    const base = all('subtotal', 'total', 'due', 'amount').findLast((figure) => figure.index < index);
    if (!base || extra === 0) return [];
    // The sign of a rounding is often left out.
    const extras = label === 'rounding' ? [extra, -extra] : [extra];
    return extras.map((minor) => ({ label, minor: base.minor + minor }));
  });
  return [...afterChange, ...afterExtras].map((result) => ({
    ...result,
    weight: RESULT_WEIGHTS[result.label],
  }));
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

/** A text reader may drop a decimal mark or take it for a digit. The change shows that "17592" was 17.92. */
function mendedByChange(figures) {
  const payments = resultsOf(figures).filter(({ label, minor }) => label === 'change' && minor >= 100);
  return figures.map((figure) => {
    const isMisreading = ({ minor }) =>
      new RegExp(`^${String(minor).replace(/\d\d$/, '\\d?$&')}00$`).test(String(figure.minor));
    return { ...figure, minor: payments.find(isMisreading)?.minor ?? figure.minor };
  });
}

/** The amount paid in minor units, or null. */
export function findTotal(rows) {
  const figures = mendedByChange(labelledFigures(rows));
  const printed = new Set(rows.flatMap(({ prices }) => prices.map(({ minor }) => minor)));
  const evidence = [...figures, ...resultsOf(figures)].filter(({ minor, weight }) => minor > 0 && weight > 0);
  // A figure printed twice under one label counts once.
  const weightsByFigure = new Map(evidence.map(({ minor }) => [minor, {}]));
  for (const { minor, label, weight } of evidence) {
    const weights = weightsByFigure.get(minor);
    weights[label] = Math.max(weights[label] ?? 0, weight);
  }
  // A figure that was misread is still believed when two of the sums arrive at it.
  const [best] = [...weightsByFigure]
    .filter(([minor, weights]) => printed.has(minor) || Object.keys(weights).length > 1)
    .map(([minor, weights]) => ({ minor, score: sum(Object.values(weights)) }))
    .sort((a, b) => b.score - a.score || b.minor - a.minor);
  return best?.minor ?? mostProminent(rows);
}
