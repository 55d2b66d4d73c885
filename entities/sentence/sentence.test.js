import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { isDay } from '../dates/index.js';
import { check, noisyText } from '../testing/typing.js';
import { parseSentence } from './index.js';
import { LARGE_HOUSEHOLD, SMALL_HOUSEHOLD } from './testing/household.js';
import { LARGE_HOUSEHOLD_SENTENCES, SMALL_HOUSEHOLD_SENTENCES } from './testing/sentences.js';

function describe(entry, { today, currency }) {
  const usual = { shop: null, date: today, currency, isRefund: false, isGiving: false };
  const accounts = `${entry.accountId ?? '-'}${entry.toAccountId ? `>${entry.toAccountId}` : ''}`;
  const others = Object.keys(usual).filter((field) => entry[field] !== usual[field]);
  return [
    `${entry.kind} ${entry.amount ?? '-'} ${accounts} ${entry.categoryId ?? '-'}`,
    ...others.map((field) => `${field}=${entry[field]}`),
  ].join(' | ');
}

for (const [size, household, table] of [
  ['starter', SMALL_HOUSEHOLD, SMALL_HOUSEHOLD_SENTENCES],
  ['its own', LARGE_HOUSEHOLD, LARGE_HOUSEHOLD_SENTENCES],
]) {
  test(`sentences of a household with ${size} names`, () => {
    const misread = table
      .trim()
      .split('\n')
      .flatMap((line) => {
        const [sentence] = line.split(' | ');
        const read = `${sentence} | ${describe(parseSentence(sentence, household), household)}`;
        return read === line ? [] : [read];
      });
    assert.deepEqual(misread, []);
  });
}

test('what fills no field is kept as notes and tags', () => {
  const { notes, tags } = parseSentence('spent 24 on lunch with Sam by card #work', SMALL_HOUSEHOLD);
  assert.deepEqual({ notes, tags }, { notes: 'lunch with Sam', tags: ['work'] });
  assert.equal(parseSentence('45 fuel from cash', SMALL_HOUSEHOLD).notes, null);
});

test('an amount is found in a sentence that has no spaces', () => {
  const read = (sentence) =>
    parseSentence(sentence, { currency: 'JPY', locale: 'ja-JP', today: '2027-01-06' });
  const sentences = ['コンビニ５８０円', '家賃8万円', '1,200円ランチ', '1月3日ランチ900円'];
  assert.deepEqual(
    sentences.map((sentence) => read(sentence).amount),
    ['580', '80000', '1200', '900'],
  );
});

test('a loan is never taken for spending or income', () => {
  const cases = [
    ['lent 50 to Sam from cash', { direction: 'lent', counterparty: 'Sam' }],
    ['lent Sam 50', { direction: 'lent', counterparty: 'Sam' }],
    ['borrowed 50 from dad', { direction: 'borrowed', counterparty: 'dad' }],
    ['Dad lent me 50', { direction: 'borrowed', counterparty: 'Dad' }],
    ['Sam borrowed 50', { direction: 'lent', counterparty: 'Sam' }],
    ['I borrowed 50', { direction: 'borrowed', counterparty: null }],
    ['Sam paid me back 50', { direction: 'lent', counterparty: 'Sam', isRepayment: true }],
    ['my uncle joe repaid 50 in cash', { direction: 'lent', counterparty: 'uncle joe', isRepayment: true }],
    ['got paid back 50 from Sam', { direction: 'lent', counterparty: 'Sam', isRepayment: true }],
    ['paid sam back 50', { direction: 'borrowed', counterparty: 'sam', isRepayment: true }],
    ['I paid back Sam 50', { direction: 'borrowed', counterparty: 'Sam', isRepayment: true }],
    ['repaid 50 to dad', { direction: 'borrowed', counterparty: 'dad', isRepayment: true }],
  ];
  for (const [sentence, loan] of cases) {
    const entry = parseSentence(sentence, SMALL_HOUSEHOLD);
    assert.deepEqual(
      [entry.kind, entry.amount, entry.loan],
      [null, '50.00', { isRepayment: false, ...loan }],
    );
  }
});

test('the household’s own shops and members are known in any letter case', () => {
  const household = {
    ...SMALL_HOUSEHOLD,
    accounts: [...SMALL_HOUSEHOLD.accounts, { id: 'tomi', name: 'Tomi pocket money', currency: 'USD' }],
    shops: ['Aldi', 'Fuel', 'Sam'],
    members: [
      { displayName: 'Tomi', accountId: 'tomi' },
      { displayName: 'Ruth Okafor', accountId: null },
    ],
  };
  const cases = [
    ['aldi groceries 54.30', 'expense 54.30 - groceries | shop=Aldi'],
    ['fuel 45', 'expense 45.00 - fuel'],
    ['lunch with sam 12', 'expense 12.00 - eating-out'],
    ['gave tomi 15', 'transfer 15.00 ->tomi -'],
    ['sent 15 to Tomi from joint for lunch', 'transfer 15.00 joint>tomi -'],
    ['paid Ruth back 20 in cash', 'transfer 20.00 cash -'],
    ['move 5 from cash to tomi pocket money', 'transfer 5.00 cash>tomi -'],
    ['taxi to Ruth 12', 'expense 12.00 - -'],
  ];
  assert.deepEqual(
    cases.map(([sentence]) => [sentence, describe(parseSentence(sentence, household), household)]),
    cases,
  );
});

test('a text too long to be a sentence fills nothing', () => {
  assert.equal(parseSentence('45 fuel '.repeat(100_000), SMALL_HOUSEHOLD).amount, null);
});

test('any text gives a form that names only what the household has', () => {
  const pieces = `${SMALL_HOUSEHOLD_SENTENCES} ${LARGE_HOUSEHOLD_SENTENCES} constructor __proto__`.split(
    /\s+/,
  );
  check(noisyText(pieces, ' '), fc.constantFrom(SMALL_HOUSEHOLD, LARGE_HOUSEHOLD), (text, household) => {
    const entry = parseSentence(text, household);
    const isOffered = (id, records) => id === null || records.some((one) => one.id === id && !one.archived);
    assert.ok(isDay(entry.date));
    assert.ok(entry.amount === null || /^\d+(\.\d+)?$/.test(entry.amount));
    assert.ok(
      isOffered(entry.accountId, household.accounts) && isOffered(entry.toAccountId, household.accounts),
    );
    assert.ok(isOffered(entry.categoryId, household.categories));
    assert.ok(entry.toAccountId === null || entry.toAccountId !== entry.accountId);
  });
});
