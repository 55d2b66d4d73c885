import { addDays, addMonths, givingYearOf, monthsWithin, stepGivingYear } from '#entities';

function regularGifts({ from }, { accounts, random }) {
  const month = Number(from.slice(5, 7));
  const receipt = { deductible: true, receiptReceived: true, reference: `FB-${from.slice(0, 7)}` };
  return [
    ['alex', accounts.joint, addDays(from, 2), 5000, 'Charity', { recipient: 'Food bank', ...receipt }],
    [
      'dana',
      accounts.joint,
      addDays(from, 6),
      6000,
      'Tithe',
      { recipient: 'St Mark’s', deductible: true, receiptReceived: true },
    ],
    month % 3 === 0 && [
      'dana',
      accounts.card,
      addDays(from, 14),
      random.between(8, 16) * 1000,
      'Charity',
      { recipient: 'School fund', deductible: true, receiptReceived: month < 9 },
    ],
    month % 2 === 1 && [
      'sam',
      accounts.cash,
      addDays(from, 19),
      500,
      'Charity',
      { recipient: 'Animal shelter' },
    ],
    month === 11 && [
      'alex',
      accounts.alexsOwn,
      addDays(from, 9),
      4000,
      'Charity',
      { recipient: 'Night helpline' },
    ],
  ].filter(Boolean);
}

/** Regular gifts of two kinds, goods, a private gift, missing receipts, and pledges for two years. */
export async function addGiving(demo) {
  const { alex, dana, accounts, categories, start, today, entry, saveAll } = demo;
  for (const [name, icon] of [
    ['Tithe', '⛪'],
    ['Charity', '🤲'],
  ]) {
    categories[name] = await alex.save('category', { name, icon, parentId: categories.Giving.id });
  }

  const gifts = monthsWithin({ from: start, to: today })
    .flatMap((month) => regularGifts(month, demo))
    .filter(([, , date]) => date <= today);
  for (const giver of ['alex', 'dana', 'sam']) {
    const entries = gifts
      .filter(([who]) => who === giver)
      .map(([, account, date, minor, kind, giving]) => entry(account, date, minor, kind, { giving }));
    await saveAll(demo[giver], 'entry', entries);
  }
  const goods = {
    isGiving: true,
    noCash: true,
    notes: 'Winter coats',
    giving: { recipient: 'Charity shop' },
  };
  await dana.save('entry', entry(accounts.joint, addMonths(today, -2), 12_000, 'Charity', goods));

  const thisYear = givingYearOf(today, '01-01');
  for (const { from, to } of [stepGivingYear(thisYear, -1, '01-01'), thisYear]) {
    const terms = { currency: 'USD', visibility: 'shared', start: from, end: to };
    await alex.save('pledge', { ...terms, name: '3% of income', percent: '3' });
    await alex.save('pledge', { ...terms, name: 'Food bank', amount: '600', recipient: 'Food bank' });
  }
}
