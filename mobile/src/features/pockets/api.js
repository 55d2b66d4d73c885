import { checkPocketChange, fromMinor, invalid, toBigMinor } from '@household-budget/entities';
import { put } from '../../shared/store/changes.js';
import { byName } from '../../shared/store/directory.js';

export const listPockets = async (store) => (await store.all('pocket')).sort(byName);

const latestFirst = (a, b) => (a.date + a.updatedAt < b.date + b.updatedAt ? 1 : -1);

export const listMoves = async (store, pocketId) =>
  (await store.linkedTo([pocketId], 'pocketMove')).sort(latestFirst);

/** Throws unless the pocket, as it is now, can take a move of `amount` in place of one of `was`. */
export async function checkMove(store, pocketId, { amount = '0', was = '0' }, format) {
  const pockets = await store.all('pocket');
  const pocket = pockets.find(({ id }) => id === pocketId);
  if (!pocket) throw invalid(undefined, 'This pocket has been deleted.');
  const account = await store.get(pocket.accountId);
  const change = toBigMinor(amount, account.currency) - toBigMinor(was, account.currency);
  checkPocketChange(pocket, change, { account, pockets, format });
  return pocket;
}

/** Adds money to a pocket, withdraws it with an amount below zero, or edits either. */
export async function saveMove(store, move, format) {
  const was = (await store.get(move.id))?.amount;
  const pocket = await checkMove(store, move.pocketId, { amount: move.amount, was }, format);
  await store.save([put('pocketMove', move)], { label: `Money in ${pocket.name}` });
}

/** The change that takes a transfer's money out of a pocket. `move` has its id and pocket, or is saved. */
export async function withdrawalFor(store, transfer, move, format) {
  const { id: entryId, kind, accountId, toAccountId, currency, date } = transfer;
  const pocket = await store.get(move.pocketId);
  if (pocket && (kind !== 'transfer' || accountId !== pocket.accountId)) {
    const { name } = await store.get(pocket.accountId);
    const field = kind === 'transfer' ? 'accountId' : 'kind';
    throw invalid(field, `Money from ${pocket.name} moves as a transfer from ${name}.`);
  }
  const amount = fromMinor(-toBigMinor(transfer.amount, currency), currency);
  await checkMove(store, move.pocketId, { amount, was: move.amount }, format);
  return put('pocketMove', { ...move, amount, date, toAccountId, entryId });
}

/** What keeps a pocket in step when a transfer that moved its money is edited. */
export async function withdrawalChanges(store, entry, format) {
  const moves = (await store.linkedTo([entry.id], 'pocketMove')).filter((move) =>
    move.amount.startsWith('-'),
  );
  return Promise.all(moves.map((move) => withdrawalFor(store, entry, move, format)));
}
