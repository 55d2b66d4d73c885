import {
  addDays,
  addMonths,
  cardDueDate,
  lastStatementDate,
  monthOf,
  nextOccurrenceOf,
  paymentIdOf,
  plannedEntryOf,
} from '#entities';

async function pay(person, bill) {
  const entry = plannedEntryOf(bill, { currency: 'USD', date: bill.dueDate });
  await person.save('entry', {
    ...entry,
    id: paymentIdOf(bill.id, bill.accountId),
    plannedPaymentId: bill.id,
  });
  await person.save('plannedPayment', { ...bill, status: 'paid' });
  return person.save('plannedPayment', nextOccurrenceOf(bill));
}

/** Bills that are paid, overdue, near and far, a standing gift, a private bill and a card bill. */
export async function addBills({ alex, dana, accounts, categories, today }) {
  const { joint, card, savings, alexsOwn } = accounts;
  const plan = (person, name, amount, dueDate, category, fields) =>
    person.save('plannedPayment', {
      ...{ name, amount, dueDate, categoryId: categories[category]?.id },
      ...{ accountId: joint.id, repeat: 'monthly', remindDaysBefore: 2, ...fields },
    });
  const nextMonth = addMonths(monthOf(today).from, 1);

  const firstDue = addMonths(addDays(today, 1), -2);
  const electricity = await plan(dana, 'Electricity', '86.20', firstDue, 'Utilities', {
    billType: 'postpaid',
  });
  await pay(dana, await pay(dana, electricity));
  await plan(dana, 'Phone top-up', '20', addDays(today, -2), 'Utilities', { billType: 'prepaid' });
  await plan(alex, 'Rent', '1650', nextMonth, 'Rent', { shop: 'Maple Lettings' });
  await plan(alex, 'Car insurance', '540', addDays(today, 40), 'Transport', {
    repeat: 'yearly',
    remindDaysBefore: 14,
  });
  await plan(alex, 'Food bank', '50', addDays(today, 12), 'Giving', { giving: { recipient: 'Food bank' } });
  await plan(dana, 'Savings top-up', '100', addDays(today, 18), null, { toAccountId: savings.id });
  await plan(alex, 'Climbing gym', '39', addDays(today, 9), 'Health', { accountId: alexsOwn.id });

  const statementDate = lastStatementDate(card, today);
  const dueDate = cardDueDate(card, statementDate);
  await alex.save('cardBill', { accountId: card.id, amount: '412.80', statementDate, dueDate });
}
