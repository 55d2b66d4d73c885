import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { anyCurrency, anyLocale, check, LOCALES } from '../testing/typing.js';
import { CURRENCIES, decimalsOf, formatMoney, formatPercent, fromMinor } from './index.js';

const locale = 'en-US';

test('formatMoney has three styles and a true minus sign', () => {
  assert.equal(formatMoney(120000, 'USD', { locale }), '$1,200.00');
  assert.equal(formatMoney(120000, 'USD', { locale, style: 'code' }), 'USD 1,200.00');
  assert.equal(formatMoney(-5, 'USD', { locale, style: 'plain' }), '−0.05');
  assert.equal(formatMoney(5, 'USD', { locale, sign: true }), '+$0.05');
  assert.equal(formatMoney(-0, 'USD', { locale, sign: true }), '$0.00');
});

test('each currency keeps its own decimals', () => {
  assert.equal(formatMoney(8000 - 1200, 'JPY', { locale }), '¥6,800');
  assert.equal(formatMoney(10000 - 1235, 'BHD', { locale, style: 'code' }), 'BHD 8.765');
});

test('every digit is exact beyond the reach of a Number', () => {
  assert.equal(
    formatMoney(123456789012345678901234567n, 'USD', { locale }),
    '$1,234,567,890,123,456,789,012,345.67',
  );
});

test('formatMoney agrees with the platform in every locale', () => {
  const anyMinor = fc.oneof(fc.nat(2_000_000), fc.bigInt({ min: 0n, max: 10n ** 24n }));
  check(
    anyLocale,
    anyCurrency.filter((code) => code !== 'XOF'),
    anyMinor,
    (place, currency, minor) => {
      const options = { style: 'currency', currency, minimumFractionDigits: decimalsOf(currency) };
      const expected = new Intl.NumberFormat(place, options).format(fromMinor(minor, currency));
      assert.equal(formatMoney(minor, currency, { locale: place }), expected);
    },
  );
});

test('two currencies never look the same in one locale', () => {
  for (const place of LOCALES) {
    const looks = CURRENCIES.map(({ code }) =>
      formatMoney(0, code, { locale: place }).replace(/[\p{Nd}\s]/gu, ''),
    );
    assert.equal(new Set(looks).size, CURRENCIES.length, place);
  }
});

test('formatPercent takes a number of percent', () => {
  assert.equal(formatPercent('12.5', { locale }), '12.5%');
  assert.equal(formatPercent(-33.333, { locale, decimals: 0 }), '−33%');
  assert.equal(formatPercent(12.5, { locale: 'de-DE' }), '12,5\u00a0%');
});
