import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import {
  addDays,
  fromMinor,
  instalmentsOf,
  loanHistory,
  loansByPerson,
  loanStanding,
  loanTotals,
  offsetLoans,
  shareBill,
  spreadRepayment,
  sum,
  toMinor,
  unpaidInstalments,
} from '../index.js';

const TODAY = '2027-03-15';
const SEEDED = { seed: 5, numRuns: 200 };

const loan = (fields) => ({
  id: 'loan',
  direction: 'lent',
  counterparty: 'Robin',
  currency: 'USD',
  accountId: 'bank',
  principal: '250.00',
  repaid: '0.00',
  ...fields,
});
const monthly = (amount, firstDate) => ({ amount, repeat: 'monthly', firstDate });
const rowsOf = ({ count, at }) => Array.from({ length: count }, (_, index) => at(index));
const planOf = (fields) =>
  rowsOf(instalmentsOf(loan(fields))).map(({ day, minor, left }) => [day, minor, left]);

test('instalments keep to the month’s end, are covered oldest first, and the last is what remains', () => {
  assert.deepEqual(planOf({ instalment: monthly('100', '2027-01-31'), repaid: '130.00' }), [
    ['2027-01-31', 10000, 0],
    ['2027-02-28', 10000, 7000],
    ['2027-03-31', 5000, 5000],
  ]);
});

test('forgiving covers the instalments that were next at the time', () => {
  const plan = instalmentsOf(loan({ instalment: monthly('100', '2027-01-31'), repaid: '250.00' }));
  const step = (kind, minor, forgiven) => ({ entry: { kind, forgiven }, minor });
  const history = [step('loanOut', 25000), step('repayment', 13000), step('repayment', 12000, true)];
  assert.deepEqual(
    [0, 1, 2].map((index) => plan.forgivenOf(index, history)),
    [0, 7000, 5000],
  );
});

test('whatever remains falls on the due date at the latest', () => {
  assert.deepEqual(planOf({ dueDate: '2027-05-01', repaid: '50.00' }), [['2027-05-01', 25000, 20000]]);
  assert.deepEqual(planOf({ instalment: monthly('50', '2027-01-10'), dueDate: '2027-02-20' }), [
    ['2027-01-10', 5000, 5000],
    ['2027-02-10', 5000, 5000],
    ['2027-02-20', 15000, 15000],
  ]);
  assert.equal(instalmentsOf(loan()), null);
});

test('an instalment is overdue from the day after its own', () => {
  const planned = loan({ instalment: monthly('100', '2027-02-15'), repaid: '30.00' });
  assert.equal(loanStanding(planned, '2027-03-15').overdue, 7000);
  assert.equal(loanStanding(planned, '2027-03-16').overdue, 17000);
  const overpaid = loanStanding({ ...planned, repaid: '260.00' }, '2030-01-01');
  assert.deepEqual([overpaid.owed, overpaid.overdue, overpaid.next], [-1000, 0, null]);
});

test('a tiny instalment on a huge loan still ends on a real day', () => {
  const plan = instalmentsOf(loan({ principal: '9999999999.00', instalment: monthly('0.01', TODAY) }));
  assert.equal(plan.at(plan.count - 1).day, '2200-12-31');
});

test('instalments add up to the principal, and those unpaid to what is owed', () => {
  const day = fc.integer({ min: -400, max: 400 }).map((offset) => addDays(TODAY, offset));
  const amount = (min, max) => fc.integer({ min, max }).map((minor) => fromMinor(minor, 'USD'));
  const repeat = fc.constantFrom('weekly', 'monthly', 'yearly');
  const terms = fc.record({
    principal: amount(1, 5000),
    repaid: amount(0, 6000),
    dueDate: fc.option(day),
    instalment: fc.record({ amount: amount(100, 6000), repeat, firstDate: day }),
  });
  const property = fc.property(terms, (fields) => {
    const { owed, overdue, principal } = loanStanding(loan(fields), TODAY);
    const rows = rowsOf(instalmentsOf(loan(fields)));
    const unpaid = unpaidInstalments(loan(fields), { from: TODAY, to: '2199-01-01' });
    assert.equal(sum(rows.map(({ minor }) => minor)), toMinor(principal, 'USD'));
    assert.equal(sum(rows.map((row) => (row.day < TODAY ? row.left : 0))), overdue);
    assert.equal(sum(unpaid.map(({ minor }) => minor)), Math.max(0, owed));
    assert.ok(unpaid.every(({ minor }) => minor > 0));
    assert.equal(new Set(unpaid.map((item) => item.day)).size, unpaid.length);
  });
  fc.assert(property, SEEDED);
});

test('people are one whatever the spelling, with a net per currency, and the overdue come first', () => {
  const loans = [
    loan({ counterparty: 'Abe' }),
    loan({ counterparty: 'Bea', dueDate: '2027-04-01' }),
    loan({ counterparty: 'Zoë Ray', dueDate: '2027-03-01' }),
    loan({ counterparty: ' zoe  RAY', direction: 'borrowed', principal: '300.00' }),
    loan({ counterparty: 'ZOË RAY', currency: 'JPY', principal: '900', repaid: '0' }),
    loan({ counterparty: 'Zoe Ray', repaid: '999.00' }),
  ].map((each) => loanStanding(each, TODAY));
  const people = loansByPerson(loans, 'USD');

  assert.deepEqual(
    people.map(({ name }) => name),
    ['Zoë Ray', 'Bea', 'Abe'],
  );
  assert.deepEqual(people[0].totals, [
    { currency: 'USD', lent: 25000, borrowed: 30000, net: -5000 },
    { currency: 'JPY', lent: 900, borrowed: 0, net: 900 },
  ]);
  assert.deepEqual(people[0].overdue, [{ currency: 'USD', minor: 25000 }]);
  assert.equal(loanTotals(loans, 'USD')[0].lent, 75000);
});

test('history counts each step in the loan’s currency, with lending first within a day', () => {
  const entries = [
    { id: 'a', loanId: 'loan', kind: 'repayment', date: TODAY, amount: '9000', toAmount: '60.00' },
    { id: 'b', loanId: 'loan', kind: 'loanOut', date: TODAY, amount: '100.00' },
  ];
  assert.deepEqual(
    loanHistory([loan()], entries).map(({ owed }) => owed),
    [10000, 4000],
  );
});

const partsOf = (parts) => parts.map(({ entry }) => [entry.loanId, entry.direction, entry.amount]);

test('one payment covers loans oldest first, and the last takes any excess', () => {
  const loans = [loan({ id: 'old', repaid: '200.00' }), loan({ id: 'new', principal: '30.00' })];
  const pay = (amount) => partsOf(spreadRepayment(loans, { amount, currency: 'USD' }));
  assert.deepEqual(pay('20.00'), [['old', 'in', '20.00']]);
  assert.deepEqual(pay('90.00'), [
    ['old', 'in', '50.00'],
    ['new', 'in', '40.00'],
  ]);
});

test('a payment in another currency adds up exactly on both sides', () => {
  const minor = fc.integer({ min: 1, max: 1e9 });
  const property = fc.property(fc.array(minor, { minLength: 1 }), minor, minor, (debts, yen, cents) => {
    const loans = debts.map((debt, id) => loan({ id, principal: fromMinor(debt, 'USD') }));
    const payment = { currency: 'JPY', amount: String(yen), toAmount: fromMinor(cents, 'USD') };
    const entries = spreadRepayment(loans, payment).map(({ entry }) => entry);
    assert.equal(sum(entries.map(({ amount }) => toMinor(amount, 'JPY'))), yen);
    assert.equal(sum(entries.map(({ toAmount }) => toMinor(toAmount, 'USD'))), cents);
  });
  fc.assert(property, SEEDED);
});

test('an offset takes the same off both sides, on each loan’s own account, and never more than the smaller', () => {
  const loans = [
    loan({ id: 'a', principal: '30.00' }),
    loan({ id: 'b', direction: 'borrowed', principal: '100.00', accountId: 'own' }),
    loan({ id: 'c' }),
  ];
  const parts = offsetLoans(loans, { amount: '100.00', date: TODAY });
  assert.deepEqual(partsOf(parts), [
    ['a', 'in', '30.00'],
    ['c', 'in', '70.00'],
    ['b', 'out', '100.00'],
  ]);
  assert.ok(parts.every((part) => part.entry.noCash && part.entry.accountId === part.loan.accountId));
  assert.throws(() => offsetLoans(loans, { amount: '100.01' }), {
    field: 'amount',
    message: /At most 100.00/,
  });
});

test('the shares of a bill add up exactly, or there are none', () => {
  assert.deepEqual(shareBill(1000, [null, null, null]), [334, 333, 333]);
  assert.deepEqual(shareBill(1000, [0, null, 250]), [0, 750, 250]);
  assert.deepEqual(shareBill(1000, [400, 600]), [400, 600]);
  assert.equal(shareBill(1000, [400, 599]), null);
  assert.equal(shareBill(1000, [null, 1001]), null);
});
