import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { check } from '../testing/typing.js';
import * as dates from './index.js';

const { monthly, weekly, yearly } = dates.REPEAT_STEPS;
const anyDay = fc.nat(100_000).map((count) => dates.addDays('1900-01-01', count));

test('isDay takes only days that exist', () => {
  assert.ok(dates.isDay('2028-02-29'));
  for (const text of ['2027-02-29', '2100-02-29', '2027-13-01', '2027-1-1', '2027-01-00', null]) {
    assert.ok(!dates.isDay(text), text);
  }
});

test('adding days and counting them are inverses', () => {
  check(anyDay, fc.integer({ min: -5000, max: 5000 }), (day, count) => {
    assert.equal(dates.daysBetween(day, dates.addDays(day, count)), count);
  });
});

test('rent on the 31st neither skips February nor drifts', () => {
  const dues = [1, 2, 3].map((index) => dates.occurrence('2027-01-31', monthly, index));
  assert.deepEqual(dues, ['2027-02-28', '2027-03-31', '2027-04-30']);
  assert.equal(dates.occurrenceAfter('2027-01-31', monthly, '2027-02-28'), '2027-03-31');
});

test('a bill on 29 February returns to it in leap years', () => {
  const dues = [1, 2, 3, 4].map((index) => dates.occurrence('2028-02-29', yearly, index));
  assert.deepEqual(dues, ['2029-02-28', '2030-02-28', '2031-02-28', '2032-02-29']);
});

test('every day lies between an occurrence and the next', () => {
  check(anyDay, fc.constantFrom(weekly, monthly, yearly), anyDay, (anchor, step, day) => {
    assert.ok(dates.occurrence(anchor, step, dates.occurrenceIndex(anchor, step, day)) <= day);
    assert.ok(dates.occurrenceAfter(anchor, step, day) > day);
  });
});

test('a day is the same in every time zone', (t) => {
  const original = Intl.DateTimeFormat().resolvedOptions().timeZone;
  t.after(() => (process.env.TZ = original));
  for (const zone of ['Pacific/Kiritimati', 'America/Los_Angeles', 'Europe/Berlin']) {
    process.env.TZ = zone;
    assert.equal(dates.localDayOf(dates.localDateOf('2027-01-31', 23)), '2027-01-31');
    assert.equal(dates.addDays('2027-03-27', 2), '2027-03-29');
    assert.equal(dates.weekdayOf('2027-01-10'), 0);
    assert.equal(dates.formatDay('2027-05-01', { locale: 'en-GB' }), '1 May 2027');
  }
});
