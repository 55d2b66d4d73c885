/** The entry that pays a planned payment as it was planned. */
export function plannedEntryOf(bill, { currency, date }) {
  const { name, accountId, toAccountId, categoryId, amount, shop, giving } = bill;
  const common = { accountId, amount, currency, date };
  if (toAccountId) return { ...common, kind: 'transfer', toAccountId, notes: name };
  return {
    ...common,
    kind: 'expense',
    splits: categoryId ? [{ categoryId, amount }] : [],
    shop: shop ?? name,
    isGiving: Boolean(giving),
    giving,
  };
}
