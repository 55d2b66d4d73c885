import { onOpenAccount, through } from '../access/audiences.js';
import { mayAmend, mayAmendOnAccount, mayManageAccount } from '../access/roles.js';
import { isOwnAllocation } from '../entry/record.js';
import { invalid } from '../errors.js';
import { currencyOfAccount, declareRecord, total } from '../records/declare.js';
import * as f from '../records/fields.js';
import { exceedsHundredPercent } from './shares.js';

export const pocket = declareRecord({
  type: 'pocket',
  noun: 'pocket',
  fields: {
    accountId: f.link('Account', 'account'),
    name: f.name('Name'),
    target: f.optional(f.amount('Target')),
    targetDate: f.optional(f.day('Target date')),
  },
  derived: { allocated: total },
  currencyOf: currencyOfAccount,

  seenBy: onOpenAccount,
  mayChange: mayAmendOnAccount,

  checkAgainst(record, stored, { find }) {
    if (stored && currencyOfAccount(stored, find) !== currencyOfAccount(record, find)) {
      throw invalid('accountId', 'A pocket cannot move to an account in another currency.');
    }
  },
});

const seesMove = through('pocketId', onOpenAccount);

const accountOfMove = (move, find) => find(find(move.pocketId).accountId);

export const pocketMove = declareRecord({
  type: 'pocketMove',
  noun: 'pocket move',
  fields: {
    pocketId: f.link('Pocket', 'pocket'),
    amount: f.amount('Amount', { signed: true }),
    date: f.day('Date'),
    toAccountId: f.optional(f.link('The account to send to', 'account')),
    entryId: f.optional(f.link('Entry', 'entry')),
  },
  currencyOf: (move, find) => accountOfMove(move, find).currency,
  addsTo: (move) => [{ id: move.pocketId, field: 'allocated', amount: move.amount }],
  livesIn: 'pocketId',
  goesWith: ['pocketId', 'entryId'],

  seenBy: seesMove,
  accountsOf: (move, find) => [accountOfMove(move, find)],
  mayChange: (move, writer, find) =>
    mayAmend(move, accountOfMove(move, find), writer) ||
    (seesMove(move, writer, find) && isOwnAllocation(move, writer, find)),
});

/** The currency of the pocket or budget that an income-plan rule pays into. */
export function targetCurrencyOf(rule, find) {
  const target = find(rule.targetId);
  return target.currency ?? currencyOfAccount(target, find);
}

const percentValue = f.positiveDecimal('Percentage', 100);
const fixedValue = f.amount('Amount', { currencyOf: (rule, { find }) => targetCurrencyOf(rule, find) });

const rule = f.shape('Rule', {
  type: f.choice('Rule type', ['percent', 'fixed']),
  targetType: f.choice('Target type', ['pocket', 'budget']),
  targetId: f.link('The pocket or budget', ({ targetType }) => targetType),
  value: {
    ...fixedValue,
    read: (value, siblings, context) =>
      (siblings.type === 'percent' ? percentValue : fixedValue).read(value, siblings, context),
  },
});

const isOwnPlan = (plan, member) => plan.ownerMemberId === member.id;

export const incomePlan = declareRecord({
  type: 'incomePlan',
  noun: 'income plan',
  owned: true,
  fields: {
    name: f.name('Name'),
    accountId: f.optional(f.link('Account', 'account')),
    rules: f.list('Rules', rule, 100),
  },

  seenBy: (plan, reader, find) =>
    plan.accountId ? onOpenAccount(plan, reader, find) : isOwnPlan(plan, reader),
  mayCreate: (plan, writer, find) =>
    plan.accountId ? mayManageAccount(find(plan.accountId), writer) : isOwnPlan(plan, writer),

  check(plan, find) {
    if (exceedsHundredPercent(plan.rules)) {
      throw invalid('rules', 'The percentages add up to more than 100.');
    }
    const currencies = [
      currencyOfAccount(plan, find),
      ...plan.rules.map((each) => targetCurrencyOf(each, find)),
    ];
    if (new Set(currencies.filter(Boolean)).size > 1) {
      throw invalid('rules', 'The pockets and budgets of a plan must be in the currency of its income.');
    }
  },
});
