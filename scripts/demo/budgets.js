import { addDays, addMonths, monthOf, weekdayOf } from '#entities';

/** A payday month with rollover, a household month, a child's week, a year, a finished trip and a private one. */
export async function addBudgets(demo) {
  const { alex, dana, sam, categories, start, today, days } = demo;
  const keep = (owner, name, limit, fields) =>
    owner.save('budget', {
      name,
      limit,
      currency: 'USD',
      scope: 'household',
      period: 'month',
      start,
      ...fields,
    });
  const on = (name) => ({ scope: 'category', scopeId: categories[name].id });
  const thisMonth = monthOf(today).from;
  const tripStart = addMonths(today, -4);

  const groceries = await keep(alex, 'Groceries', '640', {
    ...on('Groceries'),
    start: addDays(start, 24),
    rollover: 'surplus',
    limitChanges: [{ from: addMonths(thisMonth, -4), limit: '700' }],
  });
  const eatingOut = await keep(dana, 'Eating out', '260', on('Eating out'));
  await keep(alex, 'All but rent', '2000', { exceptCategoryIds: [categories.Rent.id] });
  await keep(dana, 'Sam’s week', '25', {
    scope: 'member',
    scopeId: sam.member.id,
    period: 'week',
    start: days.find((day) => weekdayOf(day) === 1),
  });
  await keep(dana, 'Clothes', '1100', { ...on('Clothing'), period: 'year' });
  await keep(dana, 'Lisbon trip', '500', {
    period: 'custom',
    start: tripStart,
    end: addDays(tripStart, 6),
    currency: 'EUR',
  });
  await keep(alex, 'Surprises', '80', { ...on('Gifts'), visibility: 'private', rollover: 'both' });

  await demo.saveAll(dana, 'budgetMove', [
    { budgetId: groceries.id, amount: '-30', date: thisMonth, note: 'To Eating out' },
    { budgetId: eatingOut.id, amount: '30', date: thisMonth, note: 'From Groceries' },
  ]);
}
