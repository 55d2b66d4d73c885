import { memoize } from '../memoize.js';
import { foldText } from '../text/index.js';
import { dayOf } from './days.js';

// Receipts and messages are often in another language than the phone.
const MONTHS = [
  'january janeiro enero januar janvier gennaio januari',
  'february fevereiro febrero februar fevrier febbraio februari',
  'march marco marzo marz mars maart maret mac',
  'april abril avril aprile',
  'may maio mayo mai maggio mei',
  'june junho junio juni juin giugno',
  'july julho julio juli juillet luglio julai',
  'august agosto aout augustus ogos',
  'september setembro septiembre septembre settembre',
  'october outubro octubre oktober octobre ottobre',
  'november novembro noviembre novembre',
  'december dezembro diciembre dezember decembre dicembre disember',
].map((names) => names.split(' '));

export const WEEKDAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];

const gregorian = (locale, fields) =>
  new Intl.DateTimeFormat(locale, { ...fields, calendar: 'gregory', timeZone: 'UTC' });

const monthNamesOf = memoize((locale) => {
  const formats = ['long', 'short'].map((month) => gregorian(locale, { month, day: 'numeric' }));
  return MONTHS.map((_, index) =>
    formats.map((format) => {
      const parts = format.formatToParts(new Date(dayOf(2001, index + 1, 1)));
      return foldText(parts.find(({ type }) => type === 'month').value).replace(/\.$/, '');
    }),
  );
});

function findMonth(word, months) {
  const isShortFor = (name) => word.length >= 3 && word.length <= 4 && name.startsWith(word);
  const exact = months.findIndex((names) => names.includes(word));
  return (exact >= 0 ? exact : months.findIndex((names) => names.some(isShortFor))) + 1;
}

/** 1 to 12 for a folded month name or its abbreviation, else 0. */
export function monthNumber(word, locale, { anyLanguage = false } = {}) {
  const fallback = anyLanguage ? MONTHS : MONTHS.map(([english]) => [english]);
  return findMonth(word, monthNamesOf(locale)) || findMonth(word, fallback);
}

/** The order in which the locale writes a date in digits, such as 'dmy'. */
export const fieldOrderOf = memoize((locale) =>
  gregorian(locale, { year: 'numeric', month: 'numeric', day: 'numeric' })
    .formatToParts(new Date(0))
    .filter(({ type }) => ['year', 'month', 'day'].includes(type))
    .map(({ type }) => type[0])
    .join(''),
);
