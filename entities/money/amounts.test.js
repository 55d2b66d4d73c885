import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { anyCurrency, check } from '../testing/typing.js';
import * as money from './index.js';

const anyMinor = fc.integer({ min: -(10 ** 15) + 1, max: 10 ** 15 - 1 });

test('decimal strings and minor units convert both ways', () => {
  assert.equal(money.toMinor('-0.05', 'USD'), -5);
  assert.equal(money.toMinor('100', 'USD'), 10000);
  assert.equal(money.fromMinor(8765, 'BHD'), '8.765');
  assert.equal(money.fromMinor(6800n, 'JPY'), '6800');
  check(anyMinor, anyCurrency, (minor, currency) => {
    assert.equal(money.toMinor(money.fromMinor(minor, currency), currency), minor);
  });
});

test('halves round away from zero', () => {
  assert.equal(money.percentOf(10001, '50'), 5001);
  assert.equal(money.percentOf(-10001, '50'), -5001);
  assert.equal(money.multiply(201, '0.5'), 101);
  assert.equal(money.multiply(100, '1.004'), 100);
});

test('conversion allows for the decimals of both currencies', () => {
  assert.equal(money.convert(1000, '157.255', 'USD', 'JPY'), 1573);
  assert.equal(money.convert(1000, '0.002', 'JPY', 'KWD'), 2000);
  assert.equal(money.convertBack(10850, '1.085', 'EUR', 'USD'), 10000);
});

test('a ratio has about ten digits and no spare zeros', () => {
  assert.equal(money.ratio('108.50', '100.00'), '1.085');
  assert.equal(money.ratio('100', '1'), '100');
  assert.equal(money.ratio('1', '3'), '0.3333333333');
});

test('a rate worked out from two amounts gives the second back', () => {
  const anyPayment = fc.integer({ min: 1, max: 10 ** 9 });
  check(anyPayment, anyPayment, anyCurrency, anyCurrency, (sent, received, from, to) => {
    const rate = money.ratio(money.fromMinor(received, to), money.fromMinor(sent, from));
    assert.equal(money.convert(sent, rate, from, to), received);
  });
});

test('the first parts of a split get the remainder', () => {
  assert.deepEqual(money.splitEvenly(1000, 3), [334, 333, 333]);
  assert.deepEqual(money.apportion(10001, [50, 50]), [5001, 5000]);
  assert.deepEqual(money.apportion(-5, [0, 1, 1]), [0, -3, -2]);
});

test('parts add up to the whole, each within one unit of its share', () => {
  const anyWeights = fc.array(fc.nat(1000), { minLength: 1 }).filter((weights) => weights.some(Boolean));
  check(anyMinor, anyWeights, (minor, weights) => {
    const parts = money.apportion(minor, weights);
    const whole = BigInt(money.sum(weights));
    assert.equal(money.sum(parts), minor);
    parts.forEach((part, index) => {
      const error = BigInt(part) * whole - BigInt(minor) * BigInt(weights[index]);
      assert.ok(error >= -whole && error <= whole);
    });
  });
});

test('totals keep currencies apart, the chosen one first', () => {
  const items = [
    { currency: 'EUR', minor: 1 },
    { currency: 'USD', minor: 2 },
    { currency: 'CHF', minor: 4 },
    { currency: 'USD', minor: 8 },
  ];
  assert.deepEqual(money.totalsByCurrency(items, 'USD'), [
    { currency: 'USD', minor: 10 },
    items[2],
    items[0],
  ]);
});
