import { addDays, balanceOf, householdTotals } from '@household-budget/entities';
import { loadDue } from '../../due/api.js';
import { SOURCES } from '../../due/sources.js';
import { loadLoans } from '../../loans/api.js';
import { checkedDay, DAY, figure } from './view.js';

const MOST_DUE = 60;

export const getBalances = {
  name: 'get_balances',
  description: 'Each account’s balance, and the total per currency. A balance below zero is owed.',
  input: {},
  run: ({ accounts, directory }) => ({
    accounts: accounts.map((account) => ({
      name: account.name,
      type: account.type,
      balance: figure(balanceOf(account), account.currency),
    })),
    totals: householdTotals(accounts, directory.household.baseCurrency).map(({ minor, currency }) =>
      figure(minor, currency),
    ),
  }),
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
      amount: minor == null ? 'varies' : figure(minor, currency),
    });
    return { due: due.slice(0, MOST_DUE).map(describe), areMore: due.length > MOST_DUE };
  },
};
