import {
  addDays,
  balanceOf,
  freeToSpend,
  householdTotals,
  summarizeGiving,
} from '@household-budget/entities';
import { listBudgets, loadBudget } from '../../budgets/api.js';
import { loadDue } from '../../due/api.js';
import { SOURCES } from '../../due/sources.js';
import { loadGifts } from '../../giving/api.js';
import { loadLoans } from '../../loans/api.js';
import { requireWholeHistory } from '../../sync/api.js';
import { checkedDay, DAY, figure } from './view.js';

const MOST_DUE = 60;

export const getBalances = {
  name: 'get_balances',
  description:
    'Each account’s balance and pockets, and the total per currency. A balance below zero is owed.',
  input: {},
  async run({ store, accounts, directory }) {
    const allPockets = await store.all('pocket');
    function describe(account) {
      const { id, name, type, currency } = account;
      const pockets = allPockets.filter(({ accountId }) => accountId === id);
      return {
        ...{ name, type, currency, balance: figure(balanceOf(account), currency) },
        freeToSpend: pockets.length > 0 && figure(freeToSpend(account, pockets), currency),
        pockets: pockets.map((pocket) => ({
          name: pocket.name,
          holds: pocket.allocated,
          target: pocket.target,
        })),
      };
    }
    const totals = householdTotals(accounts, directory.household.baseCurrency);
    return {
      accounts: accounts.map(describe),
      totals: totals.map(({ minor, currency }) => figure(minor, currency)),
    };
  },
};

export const getBudgets = {
  name: 'get_budgets',
  description:
    'How each budget stands in the period that holds a day, by default today. Below zero, "left" is overspent.',
  input: { day: DAY },
  async run({ store, today, isSent, includesPrivate }, input) {
    requireWholeHistory(store);
    const day = checkedDay(input.day) ?? today;
    async function describe(standing) {
      const { budget, period } = standing;
      // A shared budget counts the reader's own accounts too, which the other members' figures do not.
      const others = !includesPrivate && (await loadBudget(store, budget.id, day)).others;
      const { spent, left } = others || standing;
      return {
        ...{ name: budget.name, from: period.from, to: period.to },
        spent: figure(spent, budget.currency),
        left: figure(left, budget.currency),
      };
    }
    return Promise.all((await listBudgets(store, day)).filter(({ budget }) => isSent(budget)).map(describe));
  },
};

export const getLoans = {
  name: 'get_loans',
  description: 'Money lent and borrowed, and what remains of each loan.',
  input: {},
  async run({ store, today, sendsAccount }) {
    const loans = (await loadLoans(store, today)).filter(({ accountId }) => sendsAccount(accountId));
    return loans.map(({ direction, counterparty, date, owed, overdue, currency }) => ({
      ...{ direction, counterparty, date },
      remaining: figure(owed, currency),
      overdue: overdue > 0 && figure(overdue, currency),
    }));
  },
};

export const getGiving = {
  name: 'get_giving',
  description: 'Gifts and donations between two days, per currency and by recipient.',
  input: { from: DAY, to: DAY },
  required: ['from', 'to'],
  async run({ store, sendsAccount }, input) {
    requireWholeHistory(store);
    const gifts = await loadGifts(store, { from: checkedDay(input.from), to: checkedDay(input.to) });
    return summarizeGiving(gifts.filter(({ accountId }) => sendsAccount(accountId))).map(
      ({ currency, byRecipient, ...total }) => {
        const figuresOf = ({ minor, inKindMinor }) => ({
          money: figure(minor, currency),
          inKind: inKindMinor > 0 && figure(inKindMinor, currency),
        });
        return {
          ...figuresOf(total),
          recipients: byRecipient.map((group) => ({ name: group.name, ...figuresOf(group) })),
        };
      },
    );
  },
};

export const getDue = {
  name: 'get_due',
  description:
    'Unpaid bills and instalments up to a day, overdue ones included. By default, the next 30 days.',
  input: { to: DAY },
  async run({ store, today, sendsAccount }, input) {
    const to = checkedDay(input.to) ?? addDays(today, 30);
    const due = (await loadDue(store, SOURCES, { from: today, to, today })).filter(({ accountId }) =>
      sendsAccount(accountId),
    );
    const describe = ({ day, title, minor, currency, isIncoming }) => ({
      ...{ day, title, isIncoming },
      amount: figure(minor, currency),
    });
    return { due: due.slice(0, MOST_DUE).map(describe), areMore: due.length > MOST_DUE };
  },
};
