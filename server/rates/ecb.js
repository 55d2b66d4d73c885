import { setImmediate as nextTurn } from 'node:timers/promises';
import { XMLParser } from 'fast-xml-parser';
import { daysBetween, ratio } from '#entities';
import { tableOf } from './tables.js';

const DAILY = { path: 'eurofxref-daily.xml' };
const RECENT = { path: 'eurofxref-hist-90d.xml' };
const HISTORY = { path: 'eurofxref-hist.xml', large: true };
const RECENT_DAYS = 90;

const DAY_START = /(?=<Cube\s+time\s*=)/;
const DAY_END = '</Cube>';
const DAYS_PER_TURN = 50;

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  processEntities: false,
  isArray: (name) => name === 'Cube',
});

function readDay(xml) {
  const [{ time, Cube: quotes = [] }] = parser.parse(xml.slice(0, xml.indexOf(DAY_END)) + DAY_END).Cube;
  return tableOf(
    time,
    quotes.map(({ currency, rate }) => [currency, rate]),
  );
}

/** The history has thousands of days. Parsed in one piece, it would hold up every other request. */
async function parse(text) {
  if (!/<\/(\w+:)?Envelope>$/.test(text.trimEnd().slice(-100))) throw new Error('Not a complete ECB file');
  const tables = [];
  for (const xml of text.split(DAY_START).slice(1)) {
    tables.push(readDay(xml));
    if (tables.length % DAYS_PER_TURN === 0) await nextTurn();
  }
  return tables;
}

/** The European Central Bank quotes units of each currency per euro. */
export const ECB = {
  source: 'ECB',
  homeCurrency: 'EUR',
  firstDay: '1999-01-04',
  series: ['ECB'],
  // The smallest likely file first. The others follow, since a mirror may hold only some of them.
  filesFor: (_series, day, today) =>
    daysBetween(day, today) <= RECENT_DAYS ? [DAILY, RECENT, HISTORY] : [HISTORY, RECENT, DAILY],
  parse,
  crossRate: (base, quote) => ratio(quote, base),
};
