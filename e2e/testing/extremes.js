import { randomUUID } from 'node:crypto';
import { loanEntry } from '#entities';

const LONG = 'Grandmother Wolfeschlegelsteinhausen’s fund for the summer house by the lake';
const HUGE = '987654321012.34';

/** Adds a very long name and a very large amount to each list of the demo. Gives records by the route that shows them. */
export async function addExtremes({ alex, today, start, entry }) {
  const named = { name: LONG, currency: 'USD', visibility: 'shared' };
  const account = await alex.save('account', { ...named, type: 'bank', openingBalance: HUGE });
  const accountId = account.id;
  const loan = { id: randomUUID(), direction: 'lent', counterparty: LONG, accountId, currency: 'USD' };
  const pocket = await alex.save('pocket', { name: LONG, accountId, target: HUGE });
  const budget = await alex.save('budget', {
    ...named,
    limit: HUGE,
    scope: 'household',
    period: 'month',
    start,
  });
  const bill = await alex.save('plannedPayment', { name: LONG, accountId, amount: HUGE, dueDate: today });
  const gift = await alex.save(
    'entry',
    entry(account, today, 12345678901234, 'Charity', { shop: LONG, giving: { recipient: LONG } }),
  );
  await alex.save('loan', loan);
  await alex.save('entry', loanEntry(loan, 'advance', { date: today, amount: '123456789012.34' }));
  return { Account: account, Bill: bill, Budget: budget, Entry: gift, Loan: loan, Pocket: pocket };
}
