const account = (id, name, type, more) => ({ id, name, type, currency: 'USD', ...more });
const category = (id, name, more) => ({ id, name, kind: 'expense', ...more });

export const SMALL_HOUSEHOLD = {
  today: '2027-01-06',
  locale: 'en-US',
  currency: 'USD',
  accounts: [
    account('cash', 'Cash', 'cash'),
    account('joint', 'Joint account', 'joint'),
    account('card', 'Visa', 'card'),
    account('savings', 'Savings', 'savings'),
  ],
  categories: [
    category('fuel', 'Fuel'),
    category('groceries', 'Groceries'),
    category('eating-out', 'Eating out'),
    category('rent', 'Rent'),
    category('health', 'Health'),
    category('giving', 'Giving'),
    category('salary', 'Salary', { kind: 'income' }),
  ],
};

export const LARGE_HOUSEHOLD = {
  today: '2027-03-17',
  locale: 'en-GB',
  currency: 'GBP',
  accounts: [
    account('purse', 'Purse', 'cash', { currency: 'GBP' }),
    account('euros', 'Trip money', 'cash', { currency: 'EUR' }),
    account('bank', 'Northbank Current', 'bank', { currency: 'GBP' }),
    account('zoe', 'Zoë’s card', 'card', { currency: 'GBP' }),
    account('amex', 'Amex 1005', 'card', { currency: 'GBP' }),
    account('holiday-fund', 'Holiday fund', 'savings', { currency: 'GBP' }),
    account('yen', 'Suica', 'wallet', { currency: 'JPY' }),
    account('old', 'Oldbank', 'bank', { currency: 'GBP', archived: true }),
  ],
  categories: [
    category('food', 'Food & drink'),
    category('cafe', 'Cafés', { parentId: 'food' }),
    category('transport', 'Transport'),
    category('car2', 'Car 2'),
    category('bills', 'Utilities'),
    category('kids', 'Children'),
    category('fees', 'School fees', { parentId: 'kids' }),
    category('pets', 'Pets'),
    category('holiday', 'Holidays'),
    category('gifts', 'Gifts'),
    category('clothes', 'Clothing'),
    category('fun', 'Entertainment'),
    category('zakat', 'Zakat', { isGiving: true }),
    category('golf', 'Golf', { archived: true }),
    category('wages', 'Wages', { kind: 'income' }),
    category('letting', 'Rental income', { kind: 'income' }),
    category('gifts-in', 'Gifts received', { kind: 'income' }),
  ],
};
