export async function addAccounts({ alex, dana, sam, kim, accounts }) {
  const open = (owner, name, type, visibility, openingBalance, fields) =>
    owner.save('account', { name, type, visibility, openingBalance, currency: 'USD', ...fields });

  Object.assign(accounts, {
    joint: await open(alex, 'Joint', 'joint', 'shared', '3200'),
    cash: await open(alex, 'Cash', 'cash', 'shared', '180'),
    card: await open(alex, 'Family card', 'card', 'shared', '0', {
      creditLimit: '3000',
      statementDay: 28,
      dueDay: 21,
    }),
    savings: await open(dana, 'Savings', 'savings', 'shared', '4000'),
    travel: await open(dana, 'Travel', 'wallet', 'shared', '250', { currency: 'EUR' }),
    samsSavings: await open(sam, 'Sam’s savings', 'savings', 'balance', '900'),
    alexsOwn: await open(alex, 'My card', 'bank', 'private', '600'),
    danasOwn: await open(dana, 'Rainy day', 'bank', 'private', '1500'),
    kimsOwn: await open(kim, 'Piggy bank', 'cash', 'private', '42'),
  });
}
