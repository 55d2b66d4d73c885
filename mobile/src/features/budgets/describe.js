import { budgetLevel, formatMonth, formatRange, partsOf } from '@household-budget/entities';
import { day, dotted, locale, money, today } from '../../shared/format.js';
import { categoryIcon } from '../categories/labels.js';

const TONES = { fine: 'positive', near: 'warning', usedUp: 'warning', over: 'negative' };
const WARNINGS = { near: 'Near the limit', usedUp: 'All used' };

export const toneOf = (standing) => TONES[budgetLevel(standing)];

/** What the tone says that "left" or "over" does not. */
export const warningOf = (standing) => WARNINGS[budgetLevel(standing)];

export const describeLeft = (left, currency) =>
  `${money(Math.abs(left), currency)} ${left < 0 ? 'over' : 'left'}`;

export const describePeriod = ({ from, to }) => formatRange(from, to, { today: today(), locale });

export const describeDaysToGo = (days) => (days === 1 ? 'Last day' : `${days} days to go`);

/** Short enough to go under a bar. */
export function shortPeriod({ period }, { from }) {
  if (period === 'year') return String(partsOf(from).year);
  if (period === 'month' && partsOf(from).dayOfMonth === 1)
    return formatMonth(from, { locale, style: 'short' });
  return day(from, { today: from, relative: false });
}

export function budgetIcon({ scope, scopeId, period, repeats }, find) {
  if (scope === 'category' && find(scopeId)) return categoryIcon(find(scopeId), find);
  if (period === 'custom' && !repeats) return '🧳';
  return scope === 'member' ? '🧑' : '🏠';
}

export const budgetTitle = ({ name, visibility }) => (visibility === 'private' ? `${name} 🔒` : name);

/** "Sam’s spending on Fuel, Transport, except Parking". */
export function describeCoverage({ scope, scopeId, categoryIds, exceptCategoryIds }, find) {
  const names = (ids) => ids.map((id) => find(id)?.name).join(', ');
  const only = names(scope === 'category' && categoryIds.length === 0 ? [scopeId] : categoryIds);
  const whose = scope === 'member' ? `${find(scopeId)?.displayName}’s` : 'Everyone’s';
  const except = names(exceptCategoryIds);
  return `${whose} spending${only && ` on ${only}`}${except && `, except ${except}`}`;
}

export function alertOf(standing) {
  const { budget, period, left } = standing;
  return {
    id: `budget-${budget.id}`,
    title: `${budget.name}: ${warningOf(standing) ?? 'Over the limit'}`,
    body: dotted(describeLeft(left, budget.currency), describePeriod(period)),
    path: `/budgets/${budget.id}`,
  };
}
