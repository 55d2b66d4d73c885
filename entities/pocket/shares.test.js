import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { fromMinor, percentOf, sum } from '../money/amounts.js';
import { divideIncome } from './shares.js';

const rule = (type) => (value, targetId) => ({ type, value, targetType: 'pocket', targetId });
const [percent, fixed] = [rule('percent'), rule('fixed')];
const parts = (income, rules, currency = 'USD') =>
  divideIncome(income, currency, rules).map(({ minor }) => minor);

test('50% and 50% of 100.01 are 50.01 and 50.00', () => {
  assert.deepEqual(parts(10001, ['50', '50'].map(percent)), [5001, 5000]);
});

test('percentages are of the whole income wherever a fixed amount stands, and round half away from zero', () => {
  assert.deepEqual(
    parts(100005, [fixed('100', 'a'), percent('10', 'b'), percent('10', 'c')]),
    [10000, 10001, 10001],
  );
  assert.deepEqual(parts(1005, [percent('10', 'a'), fixed('300', 'b')], 'JPY'), [101, 300]);
});

test('percentages past 100 are not trimmed to fit', () => {
  assert.deepEqual(parts(100, ['60', '60'].map(percent)), [60, 60]);
});

test('rules for one target make one share, and a share of nothing is left out', () => {
  assert.deepEqual(parts(10, [percent('50', 'a'), fixed('0.02', 'a'), percent('1', 'b')]), [7]);
});

test('percentages never take more than the income, take all of it at 100, and stay near their due', () => {
  const cuts = fc.uniqueArray(fc.integer({ min: 1, max: 10_000 }), { minLength: 1, maxLength: 8 });
  const incomes = fc.oneof(fc.integer({ min: 1, max: 200 }), fc.integer({ min: 1, max: 1e14 }));
  const property = fc.property(incomes, cuts, fc.boolean(), (income, points, isWhole) => {
    const edges = [...new Set([...points, ...(isWhole ? [10_000] : [])])].sort((a, b) => a - b);
    const rules = edges.map((edge, index) =>
      percent(fromMinor(edge - (edges[index - 1] ?? 0), 'USD'), index),
    );
    const shares = divideIncome(income, 'USD', rules);
    const total = sum(shares.map(({ minor }) => minor));
    assert.ok(isWhole ? total === income : total <= income);
    for (const { targetId, minor } of shares) {
      assert.ok(Math.abs(minor - percentOf(income, rules[targetId].value)) <= rules.length / 2);
    }
  });
  fc.assert(property, { seed: 7, numRuns: 500 });
});
