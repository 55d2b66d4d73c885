// How the rules of an income plan divide an income.
import { apportion, fromMinor, percentOf, sum, toMinor } from '../money/amounts.js';

// Percentages are added as shares of a large whole number, which keeps the sum exact.
const WHOLE = 1e12;

const weightOf = ({ type, value }) => (type === 'percent' ? percentOf(WHOLE, value) : 0);

export const exceedsHundredPercent = (rules) => sum(rules.map(weightOf)) > WHOLE;

/** What each rule takes by percentage. Rounding never hands out more than the income, nor less at 100%. */
function percentParts(income, rules) {
  const weights = rules.map(weightOf);
  const rounded = rules.map(({ type, value }) => (type === 'percent' ? percentOf(income, value) : 0));
  // Rules that another editor could not see can take a plan past 100%, which must show as too much.
  if (sum(weights) > WHOLE) return rounded;
  if (sum(weights) === WHOLE && sum(rounded) !== income) return apportion(income, weights);
  let left = income;
  return rounded.map((part) => {
    const taken = Math.min(part, left);
    left -= taken;
    return taken;
  });
}

/** One `{ targetType, targetId, minor }` for each target that gets something. Fixed amounts may exceed `income`. */
export function divideIncome(income, currency, rules) {
  const parts = percentParts(income, rules);
  const shares = new Map();
  rules.forEach(({ type, value, targetType, targetId }, index) => {
    const minor = type === 'percent' ? parts[index] : toMinor(value, currency);
    shares.set(targetId, { targetType, targetId, minor: minor + (shares.get(targetId)?.minor ?? 0) });
  });
  return [...shares.values()].filter(({ minor }) => minor > 0);
}

/**
 * The rules by which the `shares` of a saved income follow a new amount. An income does not record its
 * plan, so a share follows a plan only while that plan still gives just that share. Any other stays as it is.
 */
export function rulesBehind(shares, income, currency, plans) {
  const minorTo = (targetId) => shares.find((share) => share.targetId === targetId)?.minor;
  function matchingRules({ rules }) {
    const same = divideIncome(income, currency, rules).filter(
      (share) => share.minor === minorTo(share.targetId),
    );
    return rules.filter((rule) => same.some(({ targetId }) => targetId === rule.targetId));
  }
  const [followed = []] = plans.map(matchingRules).sort((a, b) => b.length - a.length);
  const others = shares.filter((share) => !followed.some(({ targetId }) => targetId === share.targetId));
  return [...followed, ...others.map((share) => fixedRuleOf(share, currency))];
}

export const fixedRuleOf = ({ targetType, targetId, minor }, currency) => ({
  type: 'fixed',
  value: fromMinor(minor, currency),
  targetType,
  targetId,
});
