import { withChildren } from '../category/tree.js';
import { minorIn } from '../money/amounts.js';
import { isInPeriod } from './periods.js';

/**
 * The spending that a budget watches, as `{ memberId, only, except }`, with child categories spelled out.
 * `only` is null when no category is named to include, and then uncategorised spending counts.
 */
export function coverageOf({ scope, scopeId, categoryIds, exceptCategoryIds }, categories) {
  const named = [scope === 'category' ? [scopeId] : [], categoryIds].filter((ids) => ids.length > 0);
  const [first, second = first] = named.map((ids) => withChildren(ids, categories));
  return {
    memberId: scope === 'member' ? scopeId : null,
    only: first ? first.filter((id) => second.includes(id)) : null,
    except: exceptCategoryIds.length > 0 ? withChildren(exceptCategoryIds, categories) : [],
  };
}

/** Whether a posting is watched, whatever its day and currency. */
const covers = ({ memberId, only, except }, posting) =>
  (!memberId || memberId === posting.memberId) &&
  (!only || only.includes(posting.categoryId)) &&
  !except.includes(posting.categoryId);

/** The spending postings that count against a budget in one period. */
export const countedIn = ({ budget, coverage, period }, postings) =>
  postings.filter(
    (posting) =>
      posting.currency === budget.currency && isInPeriod(period, posting.date) && covers(coverage, posting),
  );

export const sumCountedIn = (standing, postings) => minorIn(countedIn(standing, postings));
