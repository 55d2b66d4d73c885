// Between an income plan and its form's values.
import { parseDecimal, targetCurrencyOf } from '@household-budget/entities';
import { array, lazy, object, string } from 'yup';
import { locale } from '../../shared/format.js';
import { newId } from '../../shared/store/changes.js';
import { amountSchema, amountText, readAmount } from '../../shared/ui/index.js';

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

const percentSchema = string().test('percent', (text, { createError }) => {
  const { value, error } = parseDecimal(text, { locale });
  const problem = error ?? ((Number(value) === 0 || Number(value) > 100) && 'Enter more than 0, up to 100.');
  return !problem || createError({ message: () => problem });
});

function ruleSchema(rule, find) {
  if (!find(rule.targetId))
    return object({
      targetId: string()
        .nullable()
        .test('gone', 'Choose a pocket or budget.', () => false),
    });
  return object({
    value: rule.type === 'percent' ? percentSchema : amountSchema(targetCurrencyOf(rule, find)),
  });
}

export const planSchema = (find) =>
  object({
    name: string().trim().required('Enter a name.'),
    rules: array(lazy((rule) => ruleSchema(rule, find))),
  });
