// The least that each record needs, so that a test spells out only what it is about.
export const DAY = '2027-03-15';

export const account = (visibility, fields) => ({
  name: `A ${visibility} account`,
  type: 'bank',
  currency: 'USD',
  openingBalance: '100',
  visibility,
  ...fields,
});

export const expense = (on, fields) => ({
  kind: 'expense',
  accountId: on.id,
  amount: '10',
  currency: on.currency,
  date: DAY,
  ...fields,
});

export const income = (on, fields) => expense(on, { kind: 'income', ...fields });

export const transfer = (from, to, fields) =>
  expense(from, { kind: 'transfer', toAccountId: to.id, ...fields });

export const loan = (on, fields) => ({
  direction: 'lent',
  counterparty: 'Robin',
  currency: on.currency,
  accountId: on.id,
  ...fields,
});

export const lending = (on, lent, fields) =>
  expense(on, { kind: 'loanOut', direction: 'out', loanId: lent.id, ...fields });

export const repayment = (on, lent, fields) =>
  expense(on, { kind: 'repayment', direction: 'in', loanId: lent.id, ...fields });

export const pocket = (on, fields) => ({ accountId: on.id, name: 'Holiday', ...fields });

export const pocketMove = (into, fields) => ({ pocketId: into.id, amount: '5', date: DAY, ...fields });

export const budget = (visibility, fields) => ({
  name: 'Everyday',
  scope: 'household',
  period: 'month',
  start: '2027-01-01',
  limit: '300',
  currency: 'USD',
  visibility,
  ...fields,
});

export const budgetMove = (into, fields) => ({ budgetId: into.id, amount: '5', date: DAY, ...fields });

export const pledge = (visibility, fields) => ({
  name: 'Food bank',
  currency: 'USD',
  visibility,
  start: '2027-01-01',
  end: '2027-12-31',
  amount: '120',
  ...fields,
});

export const incomePlan = (on, fields) => ({ name: 'Payday', accountId: on?.id, rules: [], ...fields });

export const rule = (targetType, target) => ({
  type: 'percent',
  value: '10',
  targetType,
  targetId: target.id,
});

export const plannedPayment = (on, fields) => ({
  name: 'Water',
  amount: '30',
  accountId: on.id,
  billType: 'postpaid',
  dueDate: DAY,
  repeat: 'monthly',
  remindDaysBefore: 2,
  status: 'due',
  ...fields,
});

export const cardBill = (on, fields) => ({
  accountId: on.id,
  amount: '80',
  statementDate: DAY,
  dueDate: '2027-04-05',
  ...fields,
});

export const shoppingList = (visibility, fields) => ({
  name: 'Market',
  visibility,
  currency: 'USD',
  ...fields,
});

export const listItem = (on, fields) => ({ listId: on.id, name: 'Milk', checked: false, ...fields });

/** The smallest bytes that pass for a JPEG, made different by `text`. */
export const photo = (text = '') => Buffer.concat([Buffer.from([0xff, 0xd8, 0xff, 0xe0]), Buffer.from(text)]);
