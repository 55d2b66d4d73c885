import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeAudience } from './audience.js';

const members = ['Alex', 'Dana', 'Sam'].map((name) => ({ id: name, displayName: name }));
const account = (name, visibility, ownerMemberId) => ({
  id: name,
  name,
  visibility,
  ownerMemberId,
  currency: 'USD',
});
const records = [
  ...members,
  account('Joint', 'shared', 'Dana'),
  account('Secret', 'private', 'Alex'),
  account('Watched', 'balance', 'Alex'),
  account('Savings', 'balance', 'Sam'),
  { id: 'open loan', accountId: 'Joint', currency: 'USD' },
  { id: 'secret loan', accountId: 'Secret', currency: 'USD' },
];
const find = (id) => records.find((record) => record.id === id);
const directory = { me: members[0], household: { name: 'Home' }, activeMembers: members, find };
const told = (entry) =>
  describeAudience({ kind: 'expense', createdBy: 'Alex', ...entry }, directory, 'will see').text;

const CASES = [
  [{ accountId: 'Joint' }, /^Everyone in Home will see this\.$/],
  [{ accountId: 'Secret' }, /^Only you will see this\.$/],
  [{ accountId: 'Watched' }, /^Only you will see this\. Everyone will see the balance of Watched change\.$/],
  [
    { kind: 'transfer', accountId: 'Joint', toAccountId: 'Secret' },
    /^Dana and Sam will see “Transfer to Alex” on Joint, with .*notes/,
  ],
  [
    { kind: 'transfer', accountId: 'Secret', toAccountId: 'Savings' },
    /^Sam will see “Transfer from Alex” on Savings, .*balance of Savings/,
  ],
  [
    { kind: 'transfer', accountId: 'Joint', toAccountId: 'Savings' },
    /^Dana will see “Transfer to Sam” on Joint, .* Sam will see this\./,
  ],
  [{ kind: 'repayment', accountId: 'Secret', loanId: 'open loan' }, /^Dana and Sam will see only the amount/],
  [
    { kind: 'repayment', accountId: 'Joint', loanId: 'secret loan' },
    /^Dana and Sam will see a loan payment .*but not the loan/,
  ],
];

for (const [entry, expected] of CASES) {
  test(`the form says who sees ${JSON.stringify(entry)}`, () => assert.match(told(entry), expected));
}
