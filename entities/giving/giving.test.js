import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { addDays } from '../dates/days.js';
import { fromMinor, minorIn, sum } from '../money/amounts.js';
import * as giving from './index.js';

const { giftOf, giftsWithin, givingYearOf, isGift, stepGivingYear, summarizeGiving } = giving;

const CATEGORIES = [{ id: 'giving', isGiving: true }, { id: 'tithe', parentId: 'giving' }, { id: 'food' }];
const find = (id) => [...CATEGORIES, { id: 'bank', visibility: 'shared' }].find((each) => each.id === id);

const expense = (fields) => ({
  ...{ kind: 'expense', accountId: 'bank', memberId: 'alex', currency: 'USD', amount: '10.00' },
  ...{ date: '2027-03-15', splits: [], ...fields },
});
const gift = (fields) => giftOf(expense({ isGiving: true, ...fields }), find);
const pledge = (fields) => ({
  ...{ currency: 'USD', visibility: 'shared', ownerMemberId: 'alex', categoryIds: [] },
  ...{ start: '2027-01-01', end: '2027-12-31', ...fields },
});

const dayAfter = (first, max) => fc.nat(max).map((count) => addDays(first, count));
const anyEntry = fc.record({
  date: dayAfter('2026-01-01', 1200),
  currency: fc.constantFrom('USD', 'JPY', 'KWD'),
  memberId: fc.constantFrom('alex', 'dana'),
  shop: fc.constantFrom(null, 'Café', ' cafe', 'School'),
  isGiving: fc.boolean(),
  isRefund: fc.boolean(),
  noCash: fc.boolean(),
  parts: fc.array(
    fc.tuple(fc.constantFrom('giving', 'tithe', 'food', null), fc.integer({ min: 1, max: 99_999 })),
    { minLength: 1, maxLength: 3 },
  ),
});

function giftsOf(drawn) {
  const entries = drawn.map(({ parts, ...fields }, id) => {
    const splits = parts.map(([categoryId, minor]) => ({
      categoryId,
      amount: fromMinor(minor, fields.currency),
    }));
    return expense({ ...fields, id, splits });
  });
  return entries.filter((entry) => isGift(entry, find)).map((entry) => giftOf(entry, find));
}

test('for any start day, each breakdown adds up to the year, and years neither miss nor repeat a gift', () => {
  const anyStart = dayAfter('2001-01-01', 364).map((day) => day.slice(5));
  const property = fc.property(fc.array(anyEntry, { maxLength: 40 }), anyStart, (drawn, yearStart) => {
    const gifts = giftsOf(drawn);
    const seen = [];
    for (
      let year = givingYearOf('2026-01-01', yearStart);
      year.from < '2030';
      year = stepGivingYear(year, 1, yearStart)
    ) {
      assert.equal(year.from.slice(5), yearStart);
      assert.equal(addDays(stepGivingYear(year, -1, yearStart).to, 1), year.from);
      for (const total of summarizeGiving(giftsWithin(gifts, year))) {
        const expected = drawn
          .filter(
            ({ date, currency, noCash }) =>
              date >= year.from && date <= year.to && currency === total.currency && !noCash,
          )
          .flatMap(({ parts, isGiving, isRefund }) =>
            parts
              .filter(([id]) => isGiving || id === 'giving' || id === 'tithe')
              .map(([, minor]) => (isRefund ? -minor : minor)),
          );
        assert.equal(total.minor, sum(expected));
        for (const groups of [total.byRecipient, total.byKind, total.byGiver, total.byMonth]) {
          assert.equal(minorIn(groups), total.minor);
          assert.equal(sum(groups.map(({ inKindMinor }) => inKindMinor)), total.inKindMinor);
        }
        const byMonths = giving.monthsWithin(year).flatMap((month) => giftsWithin(total.gifts, month));
        assert.equal(byMonths.length, total.gifts.length);
        seen.push(...total.gifts.map(({ id }) => id));
      }
    }
    assert.deepEqual(seen.sort(), gifts.map(({ id }) => id).sort());
  });
  fc.assert(property, { seed: 6, numRuns: 150 });
});

test('a year from 1 March ends on the leap day and holds its gift', () => {
  const year = givingYearOf('2027-03-01', '03-01');
  assert.deepEqual(year, { from: '2027-03-01', to: '2028-02-29' });
  assert.equal(minorIn(giftsWithin([gift({ date: '2028-02-29', amount: '20' })], year)), 2000);
});

test('transfers, income and corrections are never giving', () => {
  const splits = [{ categoryId: 'giving', amount: '10' }];
  for (const fields of [{ kind: 'transfer' }, { kind: 'income' }, { isCorrection: true }]) {
    assert.ok(!isGift(expense({ splits, ...fields }), find));
  }
});

test('the recipient falls back to the shop, and spellings are grouped under the latest', () => {
  const gifts = [
    gift({ giving: { recipient: 'Café Hope' }, shop: 'Online' }),
    gift({ shop: 'cafe  HOPE' }),
    gift(),
  ];
  assert.deepEqual(
    giving.giftsByRecipient(gifts).map(({ name, gifts: theirs }) => [name, theirs.length]),
    [
      ['Café Hope', 2],
      ['No recipient', 1],
    ],
  );
});

test('a receipt is missing for a deductible gift above the threshold, less its refunds', () => {
  const deductible = (id, amount, fields) => gift({ id, amount, giving: { deductible: true }, ...fields });
  const gifts = [
    deductible('above', '50.01'),
    deductible('at', '50'),
    deductible('euros', '1', { currency: 'EUR' }),
    deductible('received', '90', { giving: { deductible: true, receiptReceived: true } }),
    deductible('returned', '90'),
    deductible('refund', '90', { isRefund: true, refundOf: 'returned' }),
    gift({ id: 'unmarked', amount: '90' }),
  ];
  assert.deepEqual(
    giving.missingReceipts(gifts, { USD: '50' }).map(({ id }) => id),
    ['above', 'euros'],
  );
});

test('a pledge counts money in its currency and dates, narrowed by recipient, kind and owner', () => {
  const splits = [
    { categoryId: 'tithe', amount: '1' },
    { categoryId: 'food', amount: '2' },
  ];
  const gifts = [
    gift({ splits }),
    gift({ shop: 'École', amount: '20', memberId: 'dana' }),
    ...[{ noCash: true }, { currency: 'EUR' }, { date: '2028-01-01' }].map(gift),
  ];
  const given = (fields) => minorIn(giving.giftsToward(pledge(fields), gifts, CATEGORIES));
  const narrowings = [{}, { recipient: 'ecole' }, { categoryIds: ['giving'] }, { visibility: 'private' }];
  assert.deepEqual(narrowings.map(given), [2300, 2000, 100, 300]);
});

test('an amount is due evenly over the days, and a share of income as the income comes', () => {
  const on = (today, fields) => {
    const { target, remaining, ahead, stage } = giving.pledgeProgress(pledge(fields), {
      gifts: [gift()],
      income: 100_005,
      today,
    });
    return [target, remaining, ahead, stage];
  };
  assert.deepEqual(on('2026-12-31', { amount: '365' }), [36_500, 35_500, 1000, 'upcoming']);
  assert.deepEqual(on('2027-01-30', { amount: '365' }), [36_500, 35_500, -2000, 'running']);
  assert.deepEqual(on('2028-01-01', { amount: '365' }), [36_500, 35_500, -35_500, 'ended']);
  assert.deepEqual(on('2027-01-30', { percent: '10' }), [10_001, 9001, -9001, 'running']);
});

test('renewing keeps a calendar year, a lunar year and a season', () => {
  for (const [start, end, ...next] of [
    ['2027-01-01', '2027-12-31', '2028-01-01', '2028-12-31'],
    ['2026-03-01', '2027-02-28', '2027-03-01', '2028-02-29'],
    ['2027-04-06', '2028-04-05', '2028-04-06', '2029-04-05'],
    ['2026-02-18', '2027-02-06', '2027-02-07', '2028-01-26'],
    ['2027-12-01', '2027-12-24', '2028-12-01', '2028-12-24'],
  ]) {
    assert.deepEqual(Object.values(giving.renewedDates({ start, end })), next);
  }
});

test('the months of a range are cut to it, and end even on the last day that a calendar offers', () => {
  assert.deepEqual(giving.monthsWithin({ from: '9999-11-30', to: '9999-12-31' }), [
    { from: '9999-11-30', to: '9999-11-30' },
    { from: '9999-12-01', to: '9999-12-31' },
  ]);
});
