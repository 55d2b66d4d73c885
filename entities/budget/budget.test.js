import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { addDays, partsOf, weekdayOf } from '../dates/days.js';
import * as rules from './index.js';

const RUNS = { seed: 4, numRuns: 150 };

const budget = (fields) => ({
  ...{ id: 'b', scope: 'household', categoryIds: [], exceptCategoryIds: [], currency: 'USD' },
  ...{ period: 'month', start: '2027-01-01', end: null, repeats: false },
  ...{ limit: '300.00', limitChanges: [], rollover: 'none' },
  ...fields,
});

const spans = (fields, count) =>
  rules.periodsBetween(budget(fields), 0, count - 1).map(({ from, to }) => `${from} ${to}`);

const anyDay = fc.oneof(
  fc.integer({ min: 0, max: 3000 }).map((days) => addDays('2023-01-01', days)),
  fc.constantFrom('2024-02-29', '2023-01-31', '2023-08-31', '2023-12-30'),
);
const anyBudget = fc
  .tuple(fc.constantFrom('week', 'month', 'year', 'custom'), anyDay, fc.integer({ min: 0, max: 40 }))
  .map(([period, start, length]) =>
    budget({ period, start, ...(period === 'custom' && { end: addDays(start, length), repeats: true }) }),
  );

for (const zone of ['UTC', 'Europe/Berlin', 'Pacific/Kiritimati', 'America/Santiago']) {
  test(`periods tile the calendar in ${zone}`, () => {
    process.env.TZ = zone;
    const tiles = (each) => {
      const periods = rules.periodsBetween(each, 0, 29);
      assert.equal(periods[0].from, each.start);
      periods.forEach((period, index) => {
        assert.ok(period.from <= period.to);
        if (index > 0) assert.equal(period.from, addDays(periods[index - 1].to, 1));
        if (each.period === 'week') assert.equal(weekdayOf(period.from), weekdayOf(each.start));
        for (const day of [period.from, period.to]) assert.deepEqual(rules.nearestPeriod(each, day), period);
      });
    };
    fc.assert(fc.property(anyBudget, tiles), { ...RUNS, numRuns: 60 });
  });
}

test('month ends and leap days count from their anchor', () => {
  assert.deepEqual(spans({ start: '2027-01-31' }, 3), [
    '2027-01-31 2027-02-27',
    '2027-02-28 2027-03-30',
    '2027-03-31 2027-04-29',
  ]);
  assert.deepEqual(spans({ period: 'year', start: '2027-03-01' }, 1), ['2027-03-01 2028-02-29']);
  assert.equal(spans({ period: 'year', start: '2028-02-29' }, 5)[4], '2032-02-29 2033-02-27');
});

test('an end stops a budget, and sets the length of a repeating range', () => {
  assert.deepEqual(spans({ end: '2027-02-10' }, 9), ['2027-01-01 2027-01-31', '2027-02-01 2027-02-10']);
  const trip = { period: 'custom', end: '2027-01-14' };
  assert.deepEqual(spans(trip, 9), ['2027-01-01 2027-01-14']);
  assert.equal(spans({ ...trip, repeats: true }, 2)[1], '2027-01-15 2027-01-28');
  const phases = ['2026-12-31', '2027-01-14', '2027-01-15'].map((day) =>
    rules.budgetPhase(budget(trip), day),
  );
  assert.deepEqual(phases, ['upcoming', 'running', 'ended']);
});

test('a new limit reaches one period, the later ones too, or all', () => {
  const before = budget({ limitChanges: [{ from: '2027-04-01', limit: '400.00' }] });
  const periods = rules.periodsBetween(before, 0, 3);
  const limitsAfter = (reach) =>
    periods.map(({ from }) =>
      Number(rules.limitFrom(rules.withLimit(before, '350.00', reach, periods[1]), from)),
    );
  assert.deepEqual(limitsAfter('period'), [300, 350, 300, 400]);
  assert.deepEqual(limitsAfter('onward'), [300, 350, 350, 350]);
  assert.deepEqual(limitsAfter('always'), [350, 350, 350, 350]);
});

test('rollover carries nothing, a surplus, or overspending too', () => {
  const moves = [{ date: '2027-02-28', amount: '-5.00' }];
  const lefts = (rollover) => {
    const each = budget({ rollover });
    const figures = rules.budgetFigures(each, rules.periodsBetween(each, 0, 2), [32_000, 20_000, 0], moves);
    return figures.map(({ left }) => left / 100);
  };
  assert.deepEqual(lefts('none'), [-20, 95, 300]);
  assert.deepEqual(lefts('surplus'), [-20, 95, 395]);
  assert.deepEqual(lefts('both'), [-20, 75, 375]);
});

test('each mark is told once per period, even if a refund takes spending back under it', () => {
  let told = {};
  const isTold = ([from, spent]) => {
    const alerts = rules.dueBudgetAlerts(
      [{ budget: budget(), period: { from }, available: 100, spent }],
      told,
    );
    told = alerts.told;
    return alerts.due.length;
  };
  const january = [79, 80, 95, 50, 85, 100, 120].map((spent) => ['2027-01-01', spent]);
  assert.deepEqual([...january, ['2027-02-01', 130]].map(isTold), [0, 1, 0, 0, 0, 1, 0, 1]);
});

test('the pace comes from everyday spending, and bills count on their day', () => {
  const standing = { period: { from: '2027-04-01', to: '2027-04-30' }, available: 1000, left: 400 };
  const spending = [
    { date: '2027-04-01', minor: 500, isBill: true },
    { date: '2027-04-04', minor: 100 },
  ];
  const pace = rules.paceOf(standing, spending, [{ date: '2027-04-25', minor: 300 }], '2027-04-10');
  assert.deepEqual([pace.actual.at(-1), pace.heading.at(-1), pace.runsOutOn], [600, 1100, '2027-04-25']);
  assert.deepEqual(rules.periodProgress(standing, '2027-04-10'), {
    daysToGo: 21,
    perDay: 19,
    elapsed: 1 / 3,
  });
});

test('a successor keeps its anchor, and leaves every finished period as it was', () => {
  const follows = (saved, edited, days) => {
    const today = addDays(saved.start, days);
    fc.pre(rules.redrawsPast(saved, edited, today));
    const { ended, successor } = rules.budgetSuccession(saved, edited, today);
    const current = rules.nearestPeriod(saved, today);
    const finished = (each) => rules.periodsBetween(each, 0, current.index - 1);
    assert.deepEqual(finished(ended), finished(saved));
    assert.ok(successor.start >= current.from);
    assert.equal(addDays(rules.budgetLastDay(ended), 1), successor.start);
    assert.equal(rules.budgetPhase(ended, today), today < successor.start ? 'running' : 'ended');
    if (edited.period === 'month')
      assert.equal(partsOf(successor.start).dayOfMonth, partsOf(edited.start).dayOfMonth);
  };
  fc.assert(fc.property(anyBudget, anyBudget, fc.integer({ min: 0, max: 900 }), follows), RUNS);
});
