import { foldText, giftOf, mayChange } from '@household-budget/entities';
import { put } from '../../shared/store/changes.js';
import { loadDirectory } from '../../shared/store/directory.js';
import { splitIntoSaves } from '../../shared/store/writes.js';
import { selectGiftEntries } from './api.js';

const withRecipient = (record, recipient) => ({ ...record, giving: { ...record.giving, recipient } });

/** Pledges and unpaid planned gifts follow the name, or they would stop matching its gifts. */
async function plansFor(store, key, name) {
  const [pledges, bills] = await Promise.all([store.all('pledge'), store.all('plannedPayment')]);
  const isNamed = (recipient) => Boolean(recipient) && foldText(recipient) === key;
  return [
    ...pledges
      .filter(({ recipient }) => isNamed(recipient))
      .map((pledge) => put('pledge', { ...pledge, recipient: name })),
    ...bills
      .filter(({ status, giving }) => status === 'due' && isNamed(giving?.recipient))
      .map((bill) => put('plannedPayment', withRecipient(bill, name))),
  ];
}

/**
 * Gives `name` to every gift of the recipient with `key` that the reader may edit. Another recipient's
 * name merges the two. Gives the `renamedIds`, and how many gifts and plans were `left` alone.
 */
export async function renameRecipient(store, key, name) {
  const { me, categories, find } = await loadDirectory(store);
  const gifts = (await selectGiftEntries(store, {}, categories))
    .filter((entry) => giftOf(entry, find).recipientKey === key)
    .map((entry) => put('entry', withRecipient(entry, name)));
  const plans = await plansFor(store, key, name);
  const ledger = await store.ledgerOf([...gifts, ...plans].map(({ record }) => record.id));
  const isAllowed = ({ type, record }) => mayChange(type, record, me, ledger.find);
  const [ownGifts, ownPlans] = [gifts.filter(isAllowed), plans.filter(isAllowed)];

  for (const changes of splitIntoSaves([...ownGifts, ...ownPlans])) {
    await store.save(changes, { label: `Rename to ${name}` });
  }
  return {
    renamedIds: ownGifts.map(({ record }) => record.id),
    left: { gifts: gifts.length - ownGifts.length, plans: plans.length - ownPlans.length },
  };
}
