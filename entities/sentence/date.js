import { daysBetween, parseDay } from '../dates/index.js';
import { fieldOrderOf } from '../dates/names.js';
import { claim, phrasesOf, textOf } from './words.js';

const TIME = /^(\d\d?(:\d\d)?[ap]m|\d\d?:\d\d)$/;
const SHORT_WEEKDAY = /^(mon|tues?|weds?|thur?s?|fri|sat|sun)$/;
const MAX_YEARS_AWAY = 10;

const isNumber = ({ text }) => /^\d+$/.test(text);

/** Much that `parseDay` would take in a date field is, in a sentence, an amount or an ordinary word. */
function couldBeDate({ words, start, end }, sentence) {
  const follows = sentence[start - 1]?.text === 'on';
  const [{ text }] = words;
  if (words.length > 1) {
    const numbers = words.filter((word) => /^\d/.test(word.text));
    const hasYearAtMost = numbers.length < 2 || /^\d{4}$/.test(words.at(-1).text);
    return (
      hasYearAtMost && numbers.length < words.length && !words.some((word) => /\d[.,]\d/.test(word.text))
    );
  }
  if (SHORT_WEEKDAY.test(text) || /^\d+(st|nd|rd|th)$/.test(text)) return follows || end === sentence.length;
  if (/^[\d,]+$/.test(text) || /^\d+\.\d+$/.test(text)) {
    const hasAmountBefore = sentence.slice(0, start).some((word) => /\d/.test(word.text));
    return follows && hasAmountBefore && text.includes('.');
  }
  return true;
}

/** Claims the words that give a date or a time of day, and returns the date if there is one. */
export function readDate(sentence, { today, locale }) {
  claim(
    sentence.filter(({ text, role }) => !role && TIME.test(text)),
    'time',
  );
  const dates = phrasesOf(sentence)
    .filter((phrase) => couldBeDate(phrase, sentence))
    .map((phrase) => ({ ...phrase, ...parseDay(textOf(phrase.words), { today, locale, lookBack: true }) }))
    .filter(({ day }) => day && Math.abs(daysBetween(today, day)) < MAX_YEARS_AWAY * 365);
  if (dates.length === 0) return null;

  // In "20 dec 28" either number can be the day: "on" decides, and then the locale.
  const rivals = dates.filter(({ words }) => words.length === dates[0].words.length);
  const isDayFirst = fieldOrderOf(locale).startsWith('d');
  const chosen =
    rivals.find(({ start }) => sentence[start - 1]?.text === 'on') ??
    rivals.find(({ words }) => isNumber(words[0]) === isDayFirst) ??
    rivals[0];
  claim(chosen.words, 'date');
  return chosen.day;
}
