import { randomUUID } from 'node:crypto';
import { addDays, addMonths, loanEntry } from '#entities';

/** Instalments with one overdue, debts both ways, a settled loan, and one that only Alex sees. */
export async function addLoans({ alex, dana, sam, accounts, today, saveAll }) {
  const { joint, cash, travel, alexsOwn, danasOwn } = accounts;

  async function lend(person, account, terms, steps) {
    const { id: accountId, currency } = account;
    const loan = { id: randomUUID(), direction: 'lent', accountId, currency, ...terms };
    await saveAll(person, 'loan', [loan]);
    const entries = steps.map(([step, date, amount, fields]) =>
      loanEntry(loan, step, { date, amount, ...fields }),
    );
    await saveAll(person, 'entry', entries);
  }

  const month = (count) => addMonths(addDays(today, -5), count);
  const instalment = { amount: '100', repeat: 'monthly', firstDate: month(-3) };
  await lend(dana, joint, { counterparty: 'Robin', instalment, notes: 'Car repair' }, [
    ['advance', month(-4), '1000'],
    ['repay', month(-3), '100'],
    ['repay', month(-2), '100', { accountId: cash.id }],
    ['repay', month(-1), '100', { accountId: danasOwn.id }],
  ]);
  await lend(
    alex,
    joint,
    { counterparty: 'Aunt Jo', direction: 'borrowed', dueDate: month(2), notes: 'Boiler' },
    [
      ['advance', month(-10), '1200', { noCash: true }],
      ['repay', month(-6), '500'],
      ['forgive', month(-1), '300'],
    ],
  );
  await lend(alex, cash, { counterparty: 'Aunt Jo', notes: 'Theatre tickets' }, [
    ['advance', month(0), '64'],
  ]);
  await lend(dana, travel, { counterparty: 'Inês', notes: 'Dinner in Lisbon' }, [
    ['advance', month(-3), '42.50'],
  ]);
  await lend(sam, cash, { counterparty: 'Theo', notes: 'Football boots' }, [
    ['advance', month(-2), '40'],
    ['repay', month(-1), '40'],
  ]);
  await lend(alex, alexsOwn, { counterparty: 'Morgan', dueDate: addDays(today, 4) }, [
    ['advance', month(-1), '250'],
    ['repay', month(0), '50', { noCash: true, notes: 'Fixed the bike' }],
  ]);
}
