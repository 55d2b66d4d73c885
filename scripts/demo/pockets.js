import { addMonths } from '#entities';

export async function addPockets({ alex, dana, accounts, today, saveAll }) {
  /** A pocket that has had `monthly` added in each of the last six months. */
  async function fill(owner, account, name, monthly, goal) {
    const pocket = await owner.save('pocket', { accountId: account.id, name, ...goal });
    const moves = [1, 2, 3, 4, 5, 6].map((ago) => ({
      pocketId: pocket.id,
      amount: monthly,
      date: addMonths(today, -ago),
    }));
    await saveAll(owner, 'pocketMove', moves);
    return pocket;
  }
  const into = (pocket, type, value) => ({ type, value, targetType: 'pocket', targetId: pocket.id });

  const holiday = await fill(dana, accounts.savings, 'Summer holiday', '200', {
    target: '2400',
    targetDate: addMonths(today, 6),
  });
  await fill(dana, accounts.savings, 'Emergencies', '250', { target: '1500' });
  const repairs = await fill(alex, accounts.joint, 'Car repairs', '50');
  await fill(alex, accounts.alexsOwn, 'Anniversary', '40', { target: '400' });

  await alex.save('incomePlan', {
    name: 'Payday',
    accountId: accounts.joint.id,
    rules: [into(holiday, 'percent', '10'), into(repairs, 'fixed', '50')],
  });
}
