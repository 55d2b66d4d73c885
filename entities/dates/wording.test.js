import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { anyLocale, check, noisyText } from '../testing/typing.js';
import { addDays, formatDay, formatMonth, formatRange, isDay, parseDay } from './index.js';

const today = '2027-01-06';
const british = { today, locale: 'en-GB' };
const american = { today, locale: 'en-US' };

test('formatDay names nearby days, and adds the year only when it differs', () => {
  const days = ['2027-01-05', today, '2027-01-07', '2027-01-04', '2026-12-31'];
  const written = days.map((day) => formatDay(day, british));
  assert.deepEqual(written, ['Yesterday', 'Today', 'Tomorrow', '4 Jan', '31 Dec 2026']);
  assert.equal(formatDay(today, { ...american, relative: false }), 'Jan 6');
});

test('dates are Gregorian where the locale has another calendar', () => {
  assert.match(formatDay(today, { locale: 'th-TH' }), /2027/);
  assert.equal(formatMonth(today, { locale: 'en-US-u-ca-islamic' }), 'January 2027');
  assert.equal(formatMonth(today, { locale: 'en-US', style: 'short' }), 'Jan');
});

test('formatRange is as short as it can be', () => {
  const cases = [
    ['2026-12-25', '2027-01-24', '25 Dec – 24 Jan'],
    ['2027-01-04', '2027-01-10', '4 – 10 Jan'],
    ['2027-01-01', '2027-01-31', 'January'],
    ['2026-02-01', '2026-02-28', 'February 2026'],
    ['2026-01-01', '2026-12-31', '2026'],
    ['2026-03-25', '2026-04-24', '25 Mar – 24 Apr 2026'],
    ['2026-04-06', '2027-04-05', '6 Apr 2026 – 5 Apr 2027'],
    [today, today, '6 Jan'],
  ];
  for (const [from, to, text] of cases) assert.equal(formatRange(from, to, british), text);
  assert.equal(formatRange('2027-01-04', '2027-01-10', american), 'Jan 4 – 10');
});

test('parseDay reads the ways that people write a date', () => {
  const spellings = {
    '2027-01-04': ['2027-01-04', '4/1/27', '04.01.2027', '4/1', 'Jan 4', 'the 4th of January', '٤/١/٢٠٢٧'],
    '2027-01-05': ['Yesterday', 'last night', 'tue', 'Tuesday 5 Jan', 'the 5th', '20270105', '2027年1月5日'],
    '2026-12-28': ['28 dec', 'Dec 28th, 2026', '12/28', '28th', '9 days ago', '28DEC26'],
    '2026-12-30': ['last wednesday', 'a week ago'],
    '2027-01-08': ['next friday', 'in two days'],
  };
  for (const [day, texts] of Object.entries(spellings)) {
    for (const text of texts) assert.deepEqual(parseDay(text, british), { day }, text);
  }
  assert.equal(parseDay('4/1/27', american).day, '2027-04-01');
  assert.equal(parseDay('4 März', { today, locale: 'de-DE' }).day, '2027-03-04');
  assert.equal(parseDay('4 March', { ...british, lookBack: true }).day, '2026-03-04');
});

test('parseDay refuses a day that does not exist', () => {
  for (const text of [
    '',
    '30 feb',
    '29/2/2027',
    '13/13',
    '4',
    '1/1/0001',
    'soon',
    '2027-01',
    'x'.repeat(99),
  ]) {
    assert.ok(parseDay(text, british).error, text);
  }
});

test('a written day reads back', () => {
  // These three join the month's name to other words, which the reader does not take apart.
  const spacedLocale = anyLocale.filter((locale) => !/^(he|th|my)-/.test(locale));
  check(spacedLocale, fc.integer({ min: -9000, max: 9000 }), (locale, count) => {
    const day = addDays(today, count);
    const text = formatDay(day, { locale });
    assert.deepEqual(parseDay(text, { today, locale }), { day }, `${text} in ${locale}`);
  });
});

test('any text gives a day or an error', () => {
  const pieces = [...'0123/.- ', 'jan', 'days ', 'ago', 'th', 'in ', 'last ', 'mon', '2027', '31'];
  check(noisyText(pieces), anyLocale, (text, locale) => {
    const { day, error } = parseDay(text, { today, locale });
    assert.ok(error || isDay(day));
  });
});
