import { addDays, addMonths, partsOf, sum, toMinor, weekdayOf } from '#entities';

// Who pays, from which account, how likely on any day, the least and most in cents, and where.
const HABITS = [
  ['dana', 'joint', 0.24, 2200, 11800, 'Groceries', ['Corner Market', 'Green Grocer', 'Valley Foods']],
  ['alex', 'card', 0.12, 1500, 7400, 'Groceries', ['Corner Market', 'Valley Foods']],
  ['alex', 'card', 0.11, 3800, 6200, 'Fuel', ['Northway']],
  ['dana', 'card', 0.14, 1800, 7600, 'Eating out', ['Noodle House', 'Café Lumière', 'Pizza Oven']],
  ['sam', 'cash', 0.16, 350, 1200, 'Eating out', ['Bakery', 'Food Truck']],
  ['sam', 'cash', 0.1, 250, 600, 'Transport', ['City Bus']],
  ['dana', 'joint', 0.04, 900, 6500, 'Health', ['Hill Pharmacy']],
  ['dana', 'card', 0.04, 2000, 11000, 'Clothing', ['Thread & Co']],
  ['alex', 'joint', 0.05, 800, 9000, 'Household', ['Hardware Barn']],
  ['alex', 'card', 0.04, 1400, 5200, 'Entertainment', ['Roxy Cinema']],
  ['alex', 'alexsOwn', 0.05, 1200, 6000, 'Gifts', ['Bookshop', 'Flower Stall']],
  ['dana', 'danasOwn', 0.03, 1500, 8000, 'Entertainment', ['Record Store']],
  ['sam', 'samsSavings', 0.04, 900, 4500, 'Entertainment', ['Game Loft']],
];

function habitsOn(date, { accounts, random, entry }) {
  return HABITS.filter(([, , share]) => random.chance(share)).map(
    ([who, account, , least, most, category, shops]) => [
      who,
      entry(accounts[account], date, random.between(least, most), category, { shop: random.pick(shops) }),
    ],
  );
}

function routinesOn(date, { accounts, entry, random }, cardSpending) {
  const { joint, cash, card, savings, samsSavings, alexsOwn, danasOwn } = accounts;
  const move = (to, minor, notes) =>
    entry(joint, date, minor, null, { kind: 'transfer', toAccountId: to.id, notes });
  const pay = (minor, shop) => entry(joint, date, minor, 'Salary', { kind: 'income', shop });
  const monthly = {
    1: () => [['alex', entry(joint, date, 165000, 'Rent', { shop: 'Maple Lettings' })]],
    2: () => [
      ['dana', move(samsSavings, 6000, 'Allowance')],
      ['alex', move(cash, 7000)],
    ],
    8: () => [
      ['dana', entry(joint, date, random.between(9000, 17000), 'Utilities', { shop: 'City Water & Gas' })],
    ],
    15: () => [
      ['dana', pay(215000, 'Riverside School')],
      ['dana', move(danasOwn, 15000)],
    ],
    21: () => (cardSpending() > 0 ? [['alex', move(card, cardSpending(), 'Card bill')]] : []),
    25: () => [
      ['alex', pay(290000, 'Harbour Works')],
      ['alex', move(alexsOwn, 12000)],
    ],
    26: () => [['dana', move(savings, 40000)]],
  };
  return monthly[partsOf(date).dayOfMonth]?.() ?? [];
}

function trip({ accounts: { joint, travel }, entry, today }) {
  const start = addMonths(today, -4);
  const conversion = {
    kind: 'transfer',
    toAccountId: travel.id,
    toAmount: '860.00',
    rate: '0.86',
    rateSource: 'manual',
  };
  const spend = (offset, minor, category, shop) =>
    entry(travel, addDays(start, offset), minor, category, { shop, tags: ['Lisbon'] });
  return [
    entry(joint, addDays(start, -3), 100000, null, conversion),
    spend(0, 31200, 'Travel', 'Casa do Rio'),
    spend(1, 5840, 'Eating out', 'Tasca Velha'),
    spend(2, 2400, 'Transport', 'Tram 28'),
    spend(3, 7560, 'Eating out', 'Mercado'),
  ];
}

function bigShop({ accounts: { joint }, categories, entry, days }) {
  const saturday = days.findLast((day) => weekdayOf(day) === 6);
  const splits = [
    { categoryId: categories.Groceries.id, amount: '61.40' },
    { categoryId: categories.Household.id, amount: '24.99' },
  ];
  const lineItems = [
    { name: 'Food for the week', qty: '1', price: '61.40' },
    { name: 'Frying pan', qty: '1', price: '24.99' },
  ];
  return entry(joint, saturday, 8639, null, { shop: 'Valley Foods', splits, lineItems });
}

/** Wages, rent, shopping, allowances and a trip abroad. */
export async function addEverydayMoney(demo) {
  const made = [];
  const cardId = demo.accounts.card.id;
  const cardOwedBefore = (day) =>
    sum(
      made.map(([, { accountId, toAccountId, amount, date }]) => {
        if (toAccountId === cardId) return -toMinor(amount, 'USD');
        return accountId === cardId && date < day ? toMinor(amount, 'USD') : 0;
      }),
    );
  for (const date of demo.days) {
    made.push(...habitsOn(date, demo), ...routinesOn(date, demo, () => cardOwedBefore(addDays(date, -24))));
  }
  made.push(...[...trip(demo), bigShop(demo)].map((entry) => ['dana', entry]));

  for (const name of ['alex', 'dana', 'sam']) {
    await demo.saveAll(
      demo[name],
      'entry',
      made.filter(([who]) => who === name).map(([, entry]) => entry),
    );
  }
}
