// Finds the numbers in a sentence. A figure is `{ start, end, expression, sign }`: its words, the text
// for `parseAmount`, and its currency sign if it has one.
import { currenciesOfSign } from '../money/signs.js';
import { CENTS, DOUBTFUL_SIGNS, MULTIPLIERS, NUMBER_WORDS } from './vocabulary.js';

const NUMERAL = /^[+-]?(\D*?)((?:\d|[.,](?=\d))(?:[\d.,'٫٬+*x×/]*\d)?)(?:[.,/]-)?(\D*)$/;
const OPERATOR = /^[+*x×/]$/;

const freeText = (sentence, index) => (sentence[index]?.role === null ? sentence[index].text : '');

function isSign(text, currencies) {
  const meanings = currenciesOfSign(text);
  return DOUBTFUL_SIGNS.has(text) ? meanings.some((code) => currencies.includes(code)) : meanings.length > 0;
}

function readSpelled(sentence, start) {
  let [total, group, end] = [0, 0, start];
  for (let index = start; index < sentence.length; index += 1) {
    const text = freeText(sentence, index);
    const parts = text.split('-').map((part) => NUMBER_WORDS.get(part));
    const multiplier = text.length > 1 && MULTIPLIERS.get(text);
    const hasRoom = group % 100 === 0 || (group % 10 === 0 && group % 100 >= 20 && parts[0] < 10);
    if (parts.every(Boolean) && hasRoom) group += parts[0] + (parts[1] ?? 0);
    else if (multiplier === 100) group = (group || 1) * 100;
    else if (multiplier && (group || freeText(sentence, index - 1) === 'a')) {
      [total, group] = [total + (group || 1) * multiplier, 0];
    } else if (text === 'and' && end === index && total + group >= 100) continue;
    else break;
    end = index + 1;
  }
  return end > start ? { start, end, expression: String(total + group), isSpelled: true } : null;
}

function readDigits(sentence, start, currencies) {
  const [, before, numeral, after] = freeText(sentence, start).match(NUMERAL) ?? [];
  if (!numeral || (before && !isSign(before, currencies))) return null;
  const figure = { start, end: start + 1, expression: numeral, sign: before };
  if (MULTIPLIERS.has(after)) return { ...figure, expression: `${numeral}*${MULTIPLIERS.get(after)}` };
  if (CENTS.has(after)) return { ...figure, expression: `${numeral}/100` };
  if (after) return isSign(after, currencies) ? { ...figure, sign: after } : null;
  return figure;
}

/** The figure with the next word or two joined on, or null when they are no part of it. */
function extend(figure, sentence, currencies) {
  const { end, expression } = figure;
  if (sentence[end - 1].endsClause) return null;
  const next = freeText(sentence, end);
  const longer = (length, rest, more) => ({
    ...figure,
    end: end + length,
    expression: expression + rest,
    ...more,
  });

  if (/^\d{1,3}( \d{3})*$/.test(expression) && /^\d{3}([.,]\d\d?)?$/.test(next)) return longer(1, ` ${next}`);
  if (MULTIPLIERS.has(next)) return longer(1, `*${MULTIPLIERS.get(next)}`);
  if (CENTS.has(next)) return longer(1, '/100');
  if (
    !figure.sign &&
    isSign(next, currencies) &&
    !(next.startsWith('pound') && freeText(sentence, end + 1) === 'of')
  ) {
    return longer(1, '', { sign: next });
  }
  const isJoined = OPERATOR.test(next) || next === 'and';
  const other = readNumber(sentence, isJoined ? end + 1 : end, currencies);
  if (other && CENTS.has(freeText(sentence, other.end))) {
    return longer(other.end + 1 - end, `+${other.expression}/100`);
  }
  if (other && OPERATOR.test(next)) {
    return longer(other.end - end, next + other.expression, { sign: figure.sign || other.sign });
  }
  return null;
}

const readNumber = (sentence, start, currencies) =>
  readDigits(sentence, start, currencies) ?? readSpelled(sentence, start);

/** `currencies` are the household's own. */
export function figuresOf(sentence, currencies) {
  const figures = [];
  for (let index = 0; index < sentence.length; index += 1) {
    const sign = isSign(freeText(sentence, index), currencies) ? sentence[index].text : '';
    let figure = readNumber(sentence, sign ? index + 1 : index, currencies);
    if (!figure) continue;
    figure = { ...figure, start: index, sign: figure.sign || sign };
    for (let longer = figure; longer; longer = extend(figure, sentence, currencies)) figure = longer;
    figures.push(figure);
    index = figure.end - 1;
  }
  return figures;
}
