import { invalid, isCurrency, isDay, LIMITS, partsOf, RuleError } from '#entities';
import { object, text } from '../http/schemas.js';
import { createRates, SOURCES } from './service.js';

const QUERY = object(
  { base: text('The base currency'), quote: text('The quote currency') },
  {
    date: { type: 'string', title: 'The date', description: 'a day written as YYYY-MM-DD' },
    source: { type: 'string', title: 'The source', description: SOURCES.join(' or ') },
  },
);

const codeOf = (typed = '') => typed.trim().toUpperCase();

function currencyOf(field, typed) {
  if (!isCurrency(codeOf(typed))) throw invalid(field, `The ${field} currency must be a code such as USD.`);
  return codeOf(typed);
}

function dayOf(typed = '') {
  const day = typed.trim();
  const { year } = partsOf(day);
  if (day && !(isDay(day) && year >= LIMITS.firstYear && year <= LIMITS.lastYear)) {
    throw invalid(
      'date',
      `The date must be a day from ${LIMITS.firstYear} to ${LIMITS.lastYear}, as YYYY-MM-DD.`,
    );
  }
  return day;
}

function sourceOf(typed) {
  const source = codeOf(typed);
  if (source && !SOURCES.includes(source))
    throw invalid('source', `The source must be ${SOURCES.join(' or ')}.`);
  return source;
}

export async function rateRoutes(app) {
  const { ecbUrl, nbpUrl } = app.settings;
  const rates = createRates({
    db: app.db,
    urls: { ECB: ecbUrl, NBP: nbpUrl },
    now: app.clock,
    log: app.log,
  });
  app.addHook('onClose', rates.close);

  const schema = {
    summary: "A central bank's reference rate for a day",
    replies: { 200: 'Rate' },
    refusals: [404],
    querystring: QUERY,
  };
  app.get('/rates', { schema }, async ({ query }) => {
    const [base, quote] = ['base', 'quote'].map((field) => currencyOf(field, query[field]));
    const rate = await rates.find({ base, quote, date: dayOf(query.date), source: sourceOf(query.source) });
    if (rate) return rate;
    throw new RuleError(
      404,
      'no_rate',
      `There is no reference rate from ${base} to ${quote} for that day. Enter the rate yourself.`,
    );
  });
}
