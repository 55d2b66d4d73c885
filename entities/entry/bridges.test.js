// Whatever is on the hidden side of a bridge, the reader gets the same view: the one that the manual describes.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { declarationOf, viewOf } from '../index.js';

const reader = { id: 'reader' };
const NO_CONVERSION = { toAmount: null, rate: null, rateSource: null, rateDate: null };
const OPTIONS = { seed: 1, numRuns: 200 };
const [OPEN_ID, LOAN_ID] = fc.sample(fc.uuid({ version: 4 }), { seed: 2, numRuns: 2, unbiased: true });

const amount = fc.integer({ min: 1, max: 99_999 }).map(String);
const hiddenSide = fc.record({
  account: fc.record({
    id: fc.uuid(),
    name: fc.string(),
    currency: fc.constantFrom('EUR', 'JPY', 'BHD'),
    visibility: fc.constantFrom('private', 'balance'),
    ownerMemberId: fc.constant('dana'),
  }),
  amount,
  conversion: fc.record({
    rate: amount,
    rateSource: fc.constantFrom('manual', 'reference'),
    rateDate: fc.constant('2027-03-12'),
  }),
  text: fc.string({ minLength: 1 }),
});

const open = { id: OPEN_ID, currency: 'USD', visibility: 'shared', ownerMemberId: 'dana' };
const common = {
  ...declarationOf('entry').blank,
  id: 'entry',
  date: '2027-03-15',
  createdBy: 'dana',
  memberId: 'dana',
  lineItems: [],
};

function viewWith(entry, hiddenAccount, loan) {
  const rows = [open, hiddenAccount]
    .map((record) => ({ type: 'account', record }))
    .concat(loan ? { type: 'loan', record: loan } : []);
  const row = (id) => rows.find(({ record }) => record.id === id);
  return viewOf({ type: 'entry', record: { ...common, ...entry } }, reader, {
    row,
    find: (id) => row(id)?.record,
  });
}

const forAnyHiddenSide = (name, check) =>
  test(name, () => fc.assert(fc.property(hiddenSide, check), OPTIONS));

const openSide = { accountId: open.id, amount: '50.00', currency: 'USD' };
const fromOpen = (hidden) => ({ ...openSide, ...hidden.conversion, toAmount: hidden.amount });
const fromHidden = ({ account, ...hidden }) => ({
  ...hidden.conversion,
  accountId: account.id,
  amount: hidden.amount,
  currency: account.currency,
  toAmount: '50.00',
  lineItems: [{ name: hidden.text, price: hidden.amount }],
});

forAnyHiddenSide('a transfer to a hidden account shows only what left, and to whom', (hidden) => {
  const view = viewWith(
    { kind: 'transfer', ...fromOpen(hidden), toAccountId: hidden.account.id },
    hidden.account,
  );
  assert.deepEqual(view, {
    ...common,
    ...openSide,
    ...NO_CONVERSION,
    kind: 'transfer',
    otherMemberId: 'dana',
  });
});

forAnyHiddenSide('a transfer from a hidden account shows only what arrived, and from whom', (hidden) => {
  const view = viewWith({ kind: 'transfer', ...fromHidden(hidden), toAccountId: open.id }, hidden.account);
  assert.deepEqual(view, {
    ...common,
    ...openSide,
    kind: 'transfer',
    accountId: null,
    toAccountId: open.id,
    otherMemberId: 'dana',
  });
});

forAnyHiddenSide('a repayment of a seen loan from a hidden account is a stub', (hidden) => {
  const shown = { kind: 'repayment', direction: 'in', noCash: false, forgiven: false, loanId: LOAN_ID };
  const details = { notes: hidden.text, shop: hidden.text, attachmentPath: hidden.text };
  const loan = { id: LOAN_ID, accountId: open.id, currency: 'USD' };
  const view = viewWith({ ...shown, ...fromHidden(hidden), ...details }, hidden.account, loan);
  assert.deepEqual(view, {
    ...shown,
    ...openSide,
    id: 'entry',
    date: common.date,
    memberId: 'dana',
    accountId: null,
  });
});

forAnyHiddenSide('a repayment of a hidden loan from an open account says nothing of the loan', (hidden) => {
  const loan = {
    id: LOAN_ID,
    accountId: hidden.account.id,
    currency: hidden.account.currency,
    counterparty: hidden.text,
  };
  const view = viewWith({ kind: 'repayment', ...fromOpen(hidden), loanId: loan.id }, hidden.account, loan);
  assert.deepEqual(view, { ...common, ...openSide, ...NO_CONVERSION, kind: 'repayment' });
});
