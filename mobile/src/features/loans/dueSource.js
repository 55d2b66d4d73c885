import { addDays, unpaidInstalments } from '@household-budget/entities';
import { loanTitle } from './labels.js';

const REMIND_DAYS_BEFORE = 1;

/** Instalments and due dates, for Home, the calendar and reminders. */
export const loansDue = {
  types: ['loan', 'entry'],
  load: async (store, range) =>
    (await store.all('loan')).flatMap((loan) =>
      unpaidInstalments(loan, range).map(({ day, minor }) => ({
        id: `${loan.id}/${day}`,
        day,
        title: loanTitle(loan),
        icon: '🤝',
        minor,
        currency: loan.currency,
        isIncoming: loan.direction === 'lent',
        accountId: loan.accountId,
        path: `/loans/${loan.id}`,
        remindOn: addDays(day, -REMIND_DAYS_BEFORE),
      })),
    ),
};
