import { parseAmount } from '../money/index.js';
import { currenciesOfSign } from '../money/signs.js';
import { foldText } from '../text/index.js';
import { figuresOf } from './figures.js';
import { FILLERS, NUMBER_LABELS, UNITS } from './vocabulary.js';
import { claim, isCapitalised } from './words.js';

// Up to these, a whole number is more likely a count than a price: beside another number, and by itself.
const USUAL_COUNT = 12;
const SURE_COUNT = 4;
const USUAL_MEANINGS = ['USD', 'GBP', 'JPY'];

const MEALS = /^(breakfast|brunch|lunch|dinner|supper|meal|table)$/;

const isWhole = ({ expression, sign }) => !sign && /^\d+$/.test(expression);

function isMeasure(figure, sentence) {
  if (figure.sign) return false;
  const isLabelled = isWhole(figure) && NUMBER_LABELS.has(sentence[figure.start - 1]?.text);
  return isLabelled || UNITS.has(sentence[figure.end]?.text);
}

function countsThings(figure, sentence, categories) {
  const noun = sentence[figure.end];
  if (!noun || noun.role || !isWhole(figure) || FILLERS.has(noun.text)) return false;
  const isPlural = noun.text.endsWith('s') && noun.stem !== noun.text;
  return isPlural && !categories.some(({ name }) => foldText(name) === noun.text);
}

const endsShopName = (figure, sentence) =>
  isWhole(figure) && sentence[figure.start - 2]?.text === 'at' && isCapitalised(sentence[figure.start - 1]);

const countsDiners = (figure, sentence) =>
  sentence[figure.start - 1]?.text === 'for' && MEALS.test(sentence[figure.start - 2]?.text ?? '');

/** Claims the figure that is the amount. With two that are equally likely, there is none. */
export function readFigure(sentence, { categories, currencies }) {
  const figures = figuresOf(sentence, currencies).filter((figure) => !isMeasure(figure, sentence));
  const isCount = (figure, limit) => isWhole(figure) && Number(figure.expression) <= limit;
  const isCounting = (figure) => countsThings(figure, sentence, categories);
  const preferences = [
    (figure) => figure.sign,
    (figure) => !isWhole(figure),
    (figure) => !figure.isSpelled,
    (figure) => !(isCounting(figure) && isCount(figure, USUAL_COUNT)),
    (figure) => !(countsDiners(figure, sentence) && isCount(figure, SURE_COUNT)),
    (figure) => !endsShopName(figure, sentence),
    (figure) => !isCount(figure, USUAL_COUNT),
    (figure) => !isCounting(figure),
    (figure) => !isCount(figure, SURE_COUNT),
  ];
  const likeliest = preferences.reduce(
    (left, prefers) => (left.some(prefers) ? left.filter(prefers) : left),
    figures,
  );
  if (likeliest.length !== 1) return null;

  const [figure] = likeliest;
  // "Twelve fifty" is 12.50 for a lunch and 1250 for the rent.
  if (figure.isSpelled && figures.some(({ start, end }) => end === figure.start || start === figure.end))
    return null;
  const isJustAWord = figure.isSpelled && isCount(figure, 1);
  if (isJustAWord || (isCounting(figure) && isCount(figure, SURE_COUNT))) return null;
  claim(sentence.slice(figure.start, figure.end), 'amount');
  const count =
    /^(each|apiece)$/.test(sentence[figure.end]?.text) && figures.find((other) => other !== figure);
  return count ? { ...figure, expression: `${count.expression}*${figure.expression}` } : figure;
}

/** What the figure's sign means to someone who uses `currencies`, the likeliest first; null without a sign. */
export function currencyOf(figure, currencies) {
  const meanings = currenciesOfSign(figure?.sign ?? '');
  return [...currencies, ...USUAL_MEANINGS, ...meanings].find((code) => meanings.includes(code)) ?? null;
}

export const amountOf = (figure, currency, locale) =>
  (figure && parseAmount(figure.expression, { currency, locale }).amount) ?? null;
