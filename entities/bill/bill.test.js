import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { addDays } from '../dates/days.js';
import { cardDueDate, lastStatementDate, nextOccurrenceOf, repeatDaysOf } from './index.js';

const billOf = (dueDate, repeat) => ({ id: randomUUID(), dueDate, repeat, firstDueDate: null });

function following(bill, count) {
  if (count === 0) return [];
  const next = nextOccurrenceOf(bill);
  return [next.dueDate, ...following(next, count - 1)];
}

test('rent on the 31st neither skips February nor stays on the 28th', () => {
  assert.deepEqual(following(billOf('2027-01-31', 'monthly'), 3), ['2027-02-28', '2027-03-31', '2027-04-30']);
});

test('a yearly bill on a leap day comes back to it', () => {
  const expected = ['2029-02-28', '2030-02-28', '2031-02-28', '2032-02-29'];
  assert.deepEqual(following(billOf('2028-02-29', 'yearly'), 4), expected);
});

test('the repeats that are shown ahead are the ones that paying will make', () => {
  const days = fc.nat(1500).map((count) => addDays('2027-01-01', count));
  const repeats = fc.constantFrom('weekly', 'monthly', 'yearly');
  const property = fc.property(
    days,
    repeats,
    fc.integer({ min: -60, max: 90 }),
    (dueDate, repeat, offset) => {
      const bill = billOf(dueDate, repeat);
      const [from, to] = [addDays(dueDate, offset), addDays(dueDate, offset + 300)];
      const made = following(bill, 60).filter((day) => day >= from && day <= to);
      assert.deepEqual(repeatDaysOf(bill, { from, to }), made);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 50 });
  assert.deepEqual(repeatDaysOf(billOf('2027-01-01', 'none'), { from: '2027-01-01', to: '2030-01-01' }), []);
});

test('a card’s days give its statement and due dates, also in a short month', () => {
  const card = { statementDay: 31, dueDay: 21 };
  assert.equal(lastStatementDate(card, '2027-03-05'), '2027-02-28');
  assert.equal(lastStatementDate(card, '2027-03-31'), '2027-03-31');
  assert.equal(cardDueDate(card, '2027-02-28'), '2027-03-21');
  assert.equal(cardDueDate({ dueDay: 30 }, '2027-02-05'), '2027-02-28');
  assert.equal(cardDueDate({ dueDay: null }, '2027-02-05'), null);
});
