// Every list of gifts here is newest first.
import { groupBy } from '../groupBy.js';
import { minorIn, totalsByCurrency } from '../money/amounts.js';
import { countGifts, giftsOfKinds, moneyGifts } from './gifts.js';
import { givingYearOf } from './years.js';

const grouped = (all, keyOf) => [...groupBy(all, keyOf)].map(([key, gifts]) => ({ key, gifts }));

/** For gifts in one currency: the money given, and apart from it the value of goods and payroll giving. */
function figuresOf(gifts) {
  const minor = minorIn(moneyGifts(gifts));
  return { gifts, minor, inKindMinor: minorIn(gifts) - minor, count: countGifts(gifts) };
}

const withFigures = (groups) => groups.map((group) => ({ ...group, ...figuresOf(group.gifts) }));

const largestFirst = (groups) =>
  withFigures(groups).sort((a, b) => b.minor - a.minor || b.inKindMinor - a.inKindMinor);

/** `{ key, name, gifts }` for each recipient, under the latest spelling. */
export const giftsByRecipient = (gifts) =>
  grouped(gifts, ({ recipientKey }) => recipientKey).map((group) => ({
    ...group,
    name: group.gifts[0].recipient,
  }));

/** `{ currency, gifts, minor, inKindMinor, count }` for each currency. */
export const givingTotals = (gifts, firstCurrency) =>
  totalsByCurrency(gifts, firstCurrency).map(({ currency }) => ({
    currency,
    ...figuresOf(gifts.filter((gift) => gift.currency === currency)),
  }));

/** `givingTotals`, each broken down four ways. A month's key is `YYYY-MM`. */
export const summarizeGiving = (all, firstCurrency) =>
  givingTotals(all, firstCurrency).map((total) => {
    const { gifts } = total;
    const kindIds = new Set(gifts.flatMap(({ parts }) => parts.map(({ kindId }) => kindId)));
    return {
      ...total,
      byRecipient: largestFirst(giftsByRecipient(gifts)),
      byKind: largestFirst([...kindIds].map((key) => ({ key, gifts: giftsOfKinds(gifts, [key]) }))),
      byGiver: largestFirst(grouped(gifts, ({ memberId }) => memberId)),
      byMonth: withFigures(grouped(gifts, ({ date }) => date.slice(0, 7))),
    };
  });

/** `{ range, gifts, minor, inKindMinor, count }` for each year that has any of these gifts, in one currency. */
export const givingByYear = (gifts, yearStart) =>
  grouped(gifts, ({ date }) => givingYearOf(date, yearStart).from).map((year) => ({
    range: givingYearOf(year.key, yearStart),
    ...figuresOf(year.gifts),
  }));
