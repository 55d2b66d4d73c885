// Between an income plan and its form's values.
import { parseDecimal, targetCurrencyOf } from '@household-budget/entities';
import { array, lazy, object, string } from 'yup';
import { locale } from '../../shared/format.js';
import { newId } from '../../shared/store/changes.js';
import { amountSchema, amountText, choiceRule, percentRule, readAmount } from '../../shared/ui/index.js';

export const ANY_ACCOUNT = 'any';

export const blankRule = () => ({ key: newId(), type: 'percent', value: '', targetId: null });

export function valuesOf({ id, name, accountId, rules }, find) {
  const live = rules.filter(({ targetId }) => find(targetId));
  return {
    id,
    name,
    accountId: accountId ?? ANY_ACCOUNT,
    rules: live.map((rule) => ({ ...rule, key: newId(), value: amountText(rule.value) })),
  };
}

function ruleOf({ type, value, targetId }, find) {
  return {
    type,
    targetId,
    targetType: find(targetId).accountId ? 'pocket' : 'budget',
    value:
      type === 'percent'
        ? parseDecimal(value, { locale }).value
        : readAmount(value, targetCurrencyOf({ targetId }, find)),
  };
}

export const planOf = ({ id, name, accountId, rules }, find) => ({
  id,
  name,
  accountId: accountId === ANY_ACCOUNT ? null : accountId,
  rules: rules.map((rule) => ruleOf(rule, find)),
});

function ruleSchema(rule, find) {
  if (!find(rule.targetId)) return object({ targetId: choiceRule(find, 'Choose a pocket or budget.') });
  return object({
    value: rule.type === 'percent' ? percentRule : amountSchema(targetCurrencyOf(rule, find)),
  });
}

export const planSchema = (find) =>
  object({
    name: string().trim().required('Enter a name.'),
    rules: array(lazy((rule) => ruleSchema(rule, find))),
  });
