import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { anyCurrency, anyLocale, check, noisyText } from '../testing/typing.js';
import { amountToText, formatMoney, fromMinor, parseAmount, parseDecimal } from './index.js';

const anyMinor = fc.bigInt({ min: -(10n ** 15n) + 1n, max: 10n ** 15n - 1n });
const smallOrLargeMinor = fc.oneof(anyMinor, fc.bigInt({ min: 0n, max: 2_000_000n }));

const READINGS = {
  'plain digits': [
    ['45', 'USD', 'en-US', '45.00'],
    [' 4.5 ', 'USD', 'en-US', '4.50'],
    ['.75', 'USD', 'en-US', '0.75'],
    ['12.', 'USD', 'en-US', '12.00'],
    ['007', 'USD', 'en-US', '7.00'],
    ['0', 'USD', 'en-US', '0.00'],
    ['1200.00', 'JPY', 'en-US', '1200'],
    ['9999999999999.99', 'USD', 'en-US', '9999999999999.99'],
  ],
  'Japanese thousands': [
    ['８万円', 'JPY', 'ja-JP', '80000'],
    ['3万5千', 'JPY', 'ja-JP', '35000'],
    ['12万0500', 'JPY', 'ja-JP', '120500'],
  ],
  'a separator with one reading, in any locale': [
    ['12,50', 'USD', 'en-US', '12.50'],
    ['12, 50', 'USD', 'en-US', '12.50'],
    ['4,60', 'EUR', 'de-DE', '4.60'],
    ['4.60', 'EUR', 'de-DE', '4.60'],
    ['0.125', 'KWD', 'de-DE', '0.125'],
    ['1.234,56', 'EUR', 'en-US', '1234.56'],
    ['1,234,567', 'EUR', 'de-DE', '1234567.00'],
    ['1\u202f234,56', 'EUR', 'fr-FR', '1234.56'],
    ["2'450.75", 'CHF', 'de-CH', '2450.75'],
    ['2’450.75', 'CHF', 'de-CH', '2450.75'],
    ['1,25,000', 'INR', 'en-IN', '125000.00'],
  ],
  'a separator with two readings, by the locale': [
    ['1,234', 'USD', 'en-US', '1234.00'],
    ['1.234', 'EUR', 'de-DE', '1234.00'],
    ['1.234', 'EUR', 'fr-FR', '1234.00'],
    ['1,200', 'JPY', 'en-US', '1200'],
    ['1.235', 'BHD', 'en-US', '1.235'],
    ['1.235', 'KWD', 'ar-KW', '1.235'],
    ['1,235', 'TND', 'fr-TN', '1.235'],
  ],
  'currency signs on either side': [
    ['$1,200.00', 'USD', 'en-US', '1200.00'],
    ['$.75', 'USD', 'en-US', '0.75'],
    ['1’120.40 Fr.', 'CHF', 'de-CH', '1120.40'],
    ['Fr. 12.–', 'CHF', 'de-CH', '12.00'],
    ['Rs. 500', 'PKR', 'en-PK', '500.00'],
    ['Rs.500/-', 'INR', 'en-IN', '500.00'],
    ['12,50€', 'EUR', 'fr-FR', '12.50'],
    ['12€50', 'EUR', 'fr-FR', '12.50'],
    ['usd 12', 'USD', 'en-US', '12.00'],
    ['R$ 1.200,50', 'BRL', 'pt-BR', '1200.50'],
    ['S/. 25', 'PEN', 'es-PE', '25.00'],
    ['49:-', 'SEK', 'sv-SE', '49.00'],
    ['MXN 5', 'MXN', 'es-MX', '5.00'],
  ],
  'other digits and invisible marks': [
    ['١٢٫٥٠', 'EGP', 'ar-EG', '12.50'],
    ['\u200f١٬٢٣٤٫٥٠ ج.م.\u200f', 'EGP', 'ar-EG', '1234.50'],
    ['۴۵', 'PKR', 'ur-PK', '45.00'],
    ['۱۲/۵', 'USD', 'fa-IR', '12.50'],
    ['45', 'IRR', 'fa-IR', '45.00'],
    ['१२३.५', 'INR', 'hi-IN', '123.50'],
    ['１，２００円', 'JPY', 'ja-JP', '1200'],
  ],
  'sums, rounded once': [
    ['12.50+3.20', 'USD', 'en-US', '15.70'],
    ['3*4.99', 'USD', 'en-US', '14.97'],
    ['3 x $4.99', 'USD', 'en-US', '14.97'],
    ['2 + 3 × 4 − 1 =', 'USD', 'en-US', '13.00'],
    ['10/3', 'USD', 'en-US', '3.33'],
    ['10/3*3', 'USD', 'en-US', '10.00'],
    ['0.05÷2', 'USD', 'en-US', '0.03'],
    ['1,789*40', 'EUR', 'de-DE', '71.56'],
  ],
};

for (const [kind, cases] of Object.entries(READINGS)) {
  test(`parseAmount reads ${kind}`, () => {
    for (const [text, currency, locale, amount] of cases) {
      assert.deepEqual(parseAmount(text, { currency, locale }), { amount }, text);
    }
  });
}

test('parseAmount names the cause instead of guessing', () => {
  const refusals = [
    ['', /Enter an amount/],
    [undefined, /Enter an amount/],
    ['abc', /in digits/],
    ['1e3', /in digits/],
    ['0x10', /in digits/],
    ['12²', /not part of an amount/],
    ['10%', /not part of an amount/],
    ['€5', /in USD, not €/],
    ['1.234', /at most 2 decimals/],
    ['1.000', /at most 2 decimals/],
    ['1.234+1', /at most 2 decimals/],
    ['12.5', /no decimals/, 'JPY'],
    ['1.235', /two ways/, 'TND', 'fr-TN'],
    ['1.2.3', /separators/],
    ['1,23,4', /separators/],
    ['12 50', /separators/],
    ['1,234 567', /separators/],
    ['2027-01-05', /in digits/],
    ['5/1/2027', /in digits/],
    ['5+', /missing a number/],
    ['5/0', /zero/],
    ['-5', /below zero/],
    ['10-15', /below zero/],
    ['10000000000000', /too large/],
    ['9'.repeat(1_000_000), /too long/],
  ];
  for (const [text, cause, currency = 'USD', locale = 'en-US'] of refusals) {
    assert.match(parseAmount(text, { currency, locale }).error ?? '', cause, text?.slice(0, 20));
  }
});

test('parseAmount takes a negative where it is allowed', () => {
  for (const text of ['-5', '−$5', '$-5', '10-15']) {
    assert.equal(
      parseAmount(text, { currency: 'USD', locale: 'en-US', allowNegative: true }).amount,
      '-5.00',
    );
  }
});

test('a saved amount reopens and saves unchanged', () => {
  assert.equal(amountToText('4.60', 'de-DE'), '4,60');
  check(anyLocale, anyCurrency, smallOrLargeMinor, (locale, currency, minor) => {
    const amount = fromMinor(minor, currency);
    const text = amountToText(amount, locale);
    assert.deepEqual(parseAmount(text, { currency, locale, allowNegative: true }), { amount });
  });
});

test('an amount copied from the screen can be pasted back', () => {
  const anyStyle = fc.constantFrom('symbol', 'code', 'plain');
  check(anyLocale, anyCurrency, smallOrLargeMinor, anyStyle, (locale, currency, minor, style) => {
    const text = formatMoney(minor, currency, { locale, style });
    const expected = { amount: fromMinor(minor, currency) };
    assert.deepEqual(parseAmount(text, { currency, locale, allowNegative: true }), expected, text);
  });
});

test('parseDecimal reads rates, percentages and quantities', () => {
  const cases = [
    ['1,0845', 'en-US', '1.0845'],
    ['1.085', 'en-US', '1.085'],
    ['1,085', 'de-DE', '1.085'],
    ['12,50 %', 'fr-FR', '12.5'],
    ['٢', 'ar-EG', '2'],
    ['100', 'en-US', '100'],
    ['.000061', 'en-US', '0.000061'],
  ];
  for (const [text, locale, value] of cases) assert.deepEqual(parseDecimal(text, { locale }), { value });
  assert.match(parseDecimal('1.085', { locale: 'fr-FR' }).error, /Type 1085 or 1,085/);
  assert.match(parseDecimal('-1', { locale: 'en-US' }).error, /below zero/);
  assert.match(parseDecimal('1e3', { locale: 'en-US' }).error, /in digits/);
});

test('any text gives an amount or an error', () => {
  const pieces = [..."0123456789.,'+-*/x$€ ٫٬", 'Rs.', '000', 'constructor'];
  check(noisyText(pieces), anyLocale, (text, locale) => {
    const { amount, error } = parseAmount(text, { currency: 'USD', locale });
    assert.ok(error || /^\d{1,13}\.\d\d$/.test(amount));
    const decimal = parseDecimal(text, { locale });
    assert.ok(decimal.error || /^\d+(\.\d+)?$/.test(decimal.value));
  });
});
