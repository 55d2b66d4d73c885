import { balanceOf, fromMinor, toBigMinor } from '@household-budget/entities';
import { newId, put } from '../../shared/store/changes.js';

const labelOf = ({ name }) => `Account ${name}`;

export const setArchived = (store, account, archived) =>
  store.save([put('account', { ...account, archived })], { label: labelOf(account) });

/** Archives a shared account that others have recorded on, and moves its money to a new one. Gives the new id. */
export async function continueInNewAccount(store, saved, wanted, today) {
  const successor = { ...wanted, id: newId(), openingBalance: '0', archived: false };
  const balance = balanceOf(saved);
  const [from, to] = balance > 0n ? [saved, successor] : [successor, saved];
  const transfer = {
    id: newId(),
    kind: 'transfer',
    accountId: from.id,
    toAccountId: to.id,
    currency: saved.currency,
    amount: fromMinor(balance > 0n ? balance : -balance, saved.currency),
    date: today,
  };
  const changes = [put('account', successor), put('account', { ...saved, archived: true })];
  await store.save(balance === 0n ? changes : [...changes, put('entry', transfer)], {
    label: labelOf(successor),
  });
  return successor.id;
}

/** Brings a balance to `actual` with an entry that is neither income nor spending. */
export async function correctBalance(store, account, actual, today) {
  const { id: accountId, currency } = account;
  const difference = toBigMinor(actual, currency) - balanceOf(account);
  if (difference === 0n) return;
  const [kind, minor] = difference > 0n ? ['income', difference] : ['expense', -difference];
  const entry = { id: newId(), kind, accountId, currency, amount: fromMinor(minor, currency), date: today };
  await store.save([put('entry', { ...entry, isCorrection: true })], { label: `Correct ${account.name}` });
}
