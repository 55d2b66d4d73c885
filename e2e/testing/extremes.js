import { randomUUID } from 'node:crypto';
import { loanEntry } from '#entities';

const LONG = 'Grandmother Wolfeschlegelsteinhausen’s fund for the summer house by the lake';
const HUGE = '987654321012.34';

/** Adds a very long name and a very large amount to each list of the demo. */
export async function addExtremes({ alex, today, start, entry }) {
  const named = { name: LONG, currency: 'USD', visibility: 'shared' };
  const account = await alex.save('account', { ...named, type: 'bank', openingBalance: HUGE });
  const accountId = account.id;
  const loan = { id: randomUUID(), direction: 'lent', counterparty: LONG, accountId, currency: 'USD' };
  await alex.save('pocket', { name: LONG, accountId, target: HUGE });
  await alex.save('budget', { ...named, limit: HUGE, scope: 'household', period: 'month', start });
  await alex.save('plannedPayment', { name: LONG, accountId, amount: HUGE, dueDate: today });
  await alex.save(
    'entry',
    entry(account, today, 12345678901234, 'Charity', { shop: LONG, giving: { recipient: LONG } }),
  );
  await alex.save('loan', loan);
  await alex.save('entry', loanEntry(loan, 'advance', { date: today, amount: '123456789012.34' }));
}
