// A sentence is a list of words. Each reader claims the words that it understands, by setting their
// `role`, so that no word fills two fields.
import { memoize } from '../memoize.js';
import { foldText } from '../text/index.js';
import { plainTyping, withoutMyriads } from '../text/typing.js';

const MAX_PHRASE = 5;

/** Singular and plural, with or without a possessive, have one stem. */
const stemOf = (text) =>
  text
    .replace(/'/g, '')
    .replace(/(.{2})(ies|ie)$/, '$1y')
    .replace(/(ch|sh|x|ss|o)es$/, '$1')
    .replace(/(.{2}[^su])s$/, '$1')
    .replace(/(ch|sh|x|ss|o)e$/, '$1');

export function wordsOf(sentence) {
  const spaced = withoutMyriads(plainTyping(sentence))
    // Japanese and Chinese are written without spaces.
    .replace(/(?![十百千万億])([\u3040-\u9fff])([¥￥]?\d)/g, '$1 $2')
    .replace(/\d[円元]/g, '$& ')
    .replace(/->|=>|→|>/g, ' to ')
    .replace(/(^| )@/g, ' at ')
    .replace(/(\d) ([ap]m)\b/gi, '$1$2')
    .replace(/([^\d ][,;:])|([,;:])(?=[^\d -])/g, '$& ')
    .replace(/(^| )([\d.,]*\d)(\p{L}{4,})/gu, '$1$2 $3')
    .replace(/(^| )(\p{L}{4,})-?(\d+(?:[.,]\d+)?)(?= |$)/gu, '$1$2 $3');
  return spaced.split(' ').flatMap((typed) => {
    const raw = typed.replace(/^["“(']+|["”).,;:!?]+$/g, '');
    const text = foldText(raw);
    if (!text || text === '-') return [];
    return { raw, text, stem: stemOf(text), endsClause: /[,;:!?)]$/.test(typed), role: null };
  });
}

/** What a name or phrase is compared by. */
export const keyOf = (words) => words.map(({ stem }) => (stem === '&' ? 'and' : stem)).join(' ');

export const phraseKey = memoize((phrase) => keyOf(wordsOf(phrase)));

export const textOf = (words) => words.map(({ raw }) => raw).join(' ');

export const isCapitalised = (word) => /^\p{Lu}/u.test(word.raw);

export function claim(words, role) {
  for (const word of words) word.role = role;
}

/** Every run of words that have this role (by default, none yet), the longest first. */
export function phrasesOf(words, role = null) {
  const phrases = [];
  for (let length = Math.min(MAX_PHRASE, words.length); length > 0; length -= 1) {
    for (let start = 0; start + length <= words.length; start += 1) {
      const run = words.slice(start, start + length);
      if (run.every((word) => word.role === role)) phrases.push({ start, end: start + length, words: run });
    }
  }
  return phrases;
}

export const isFree = (phrase) => phrase.words.every(({ role }) => role === null);

/** A set of the words in a text. */
export const setOf = (text) => new Set(text.trim().split(/\s+/));

/** The keys of the phrases in a text, where "_" joins the words of one phrase. */
export const keysOf = (text) => [...setOf(text)].map((phrase) => phraseKey(phrase.replace(/_/g, ' ')));
