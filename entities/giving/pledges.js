import { withChildren } from '../category/tree.js';
import { addDays, addMonths, daysBetween } from '../dates/days.js';
import { occurrenceIndex, REPEAT_STEPS } from '../dates/repeats.js';
import { apportion, minorIn, percentOf, toMinor } from '../money/amounts.js';
import { foldText } from '../text/index.js';
import { giftsOfKinds, giftsWithin, moneyGifts } from './gifts.js';
import { monthsLater } from './years.js';

const LUNAR_YEAR_DAYS = 353;

export const pledgeRange = ({ start, end }) => ({ from: start, to: end });

/** The one member whose gifts and income count, or undefined when everyone's do. */
export const pledgerOf = ({ visibility, ownerMemberId }) =>
  visibility === 'private' ? ownerMemberId : undefined;

export function giftsToward(pledge, gifts, categories) {
  const pledger = pledgerOf(pledge);
  const key = pledge.recipient && foldText(pledge.recipient);
  const matching = giftsWithin(moneyGifts(gifts), pledgeRange(pledge)).filter(
    ({ currency, memberId, recipientKey }) =>
      currency === pledge.currency && (!pledger || memberId === pledger) && (!key || recipientKey === key),
  );
  const kindIds = withChildren(pledge.categoryIds, categories);
  return kindIds.length > 0 ? giftsOfKinds(matching, kindIds) : matching;
}

function stageOf({ start, end }, today) {
  if (today < start) return 'upcoming';
  return today > end ? 'ended' : 'running';
}

/** `gifts` are those toward the pledge, and `income` is what its percentage is taken of. */
export function pledgeProgress(pledge, { gifts, income, today }) {
  const { start, end, amount, percent, currency } = pledge;
  const target = percent ? percentOf(income, percent) : toMinor(amount, currency);
  const given = minorIn(gifts);
  const days = daysBetween(start, end) + 1;
  const daysGone = Math.min(days, Math.max(0, daysBetween(start, today) + 1));
  // A share of income grows as the income arrives, so all of it is due already.
  const expected = percent ? target : apportion(target, [daysGone, days - daysGone])[0];
  return {
    target,
    given,
    expected,
    remaining: target - given,
    ahead: given - expected,
    privateMinor: minorIn(gifts.filter(({ isPrivate }) => isPrivate)),
    stage: stageOf(pledge, today),
  };
}

/** A year or longer, lunar years too, goes on from its end. A season comes back on the same dates. */
export function renewedDates(pledge) {
  const { start, end } = pledge;
  const [next, days] = [addDays(end, 1), daysBetween(start, end) + 1];
  const months = occurrenceIndex(start, REPEAT_STEPS.monthly, next);
  if (days < LUNAR_YEAR_DAYS) {
    const { from, to } = monthsLater(pledgeRange(pledge), 12);
    return { start: from, end: to };
  }
  const isWholeMonths = addMonths(start, months) === next;
  return { start: next, end: isWholeMonths ? addDays(addMonths(next, months), -1) : addDays(end, days) };
}
