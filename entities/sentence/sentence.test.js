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

test('a loan is never taken for spending or income', () => {
  const cases = [
    ['lent 50 to Sam from cash', { direction: 'lent', counterparty: 'Sam' }],
    ['lent Sam 50', { direction: 'lent', counterparty: 'Sam' }],
    ['borrowed 50 from dad', { direction: 'borrowed', counterparty: 'dad' }],
    ['Dad lent me 50', { direction: 'borrowed', counterparty: null }],
  ];
  for (const [sentence, loan] of cases) {
    const entry = parseSentence(sentence, SMALL_HOUSEHOLD);
    assert.deepEqual([entry.kind, entry.amount, entry.loan], [null, '50.00', loan]);
  }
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
