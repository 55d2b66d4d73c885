import { foldText, giftOf, mayChange } from '@household-budget/entities';
import { put } from '../../shared/store/changes.js';
import { loadDirectory } from '../../shared/store/directory.js';
import { splitIntoSaves } from '../../shared/store/writes.js';
import { requireWholeHistory } from '../sync/api.js';
import { selectGiftEntries } from './api.js';

/** Pledges and unpaid planned gifts follow the name, or they would stop matching its gifts. */
async function plansFor(store, key) {
  const [pledges, bills] = await Promise.all([store.all('pledge'), store.all('plannedPayment')]);
  const isNamed = (recipient) => Boolean(recipient) && foldText(recipient) === key;
  return [
    ...pledges.filter(({ recipient }) => isNamed(recipient)).map((pledge) => put('pledge', pledge)),
    ...bills
      .filter(({ status, giving }) => status === 'due' && isNamed(giving?.recipient))
      .map((bill) => put('plannedPayment', bill)),
  ];
}

async function saveAll(store, changes, label) {
  for (const some of splitIntoSaves(changes)) await store.save(some, { label });
}

const recipientOf = ({ type, record }) => (type === 'pledge' ? record.recipient : record.giving?.recipient);

const renamed = ({ type, record }, recipient = null) =>
  put(
    type,
    type === 'pledge' ? { ...record, recipient } : { ...record, giving: { ...record.giving, recipient } },
  );

/** Gives each record its `former` name again, and keeps whatever else was changed meanwhile. */
async function undoRename(store, former) {
  const latest = await store.getMany(former.map(({ record }) => record.id));
  const byId = new Map(former.map((change) => [change.record.id, change]));
  const changes = latest.map((record) => {
    const was = byId.get(record.id);
    return renamed(put(was.type, record), recipientOf(was));
  });
  await saveAll(store, changes, 'Undo a rename');
}

/**
 * Gives `name` to every gift of the recipient with `key` that the reader may edit. Another recipient's
 * name merges the two. Gives the `renamedIds`, how many gifts and plans were `left` alone, and `undo`.
 */
export async function renameRecipient(store, key, name) {
  requireWholeHistory(store);
  const { me, categories, find } = await loadDirectory(store);
  const gifts = (await selectGiftEntries(store, {}, categories))
    .filter((entry) => giftOf(entry, find).recipientKey === key)
    .map((entry) => put('entry', entry));
  const plans = await plansFor(store, key);
  const ledger = await store.ledgerOf([...gifts, ...plans].map(({ record }) => record.id));
  const isAllowed = ({ type, record }) => mayChange(type, record, me, ledger.find);
  const [ownGifts, ownPlans] = [gifts.filter(isAllowed), plans.filter(isAllowed)];

  const former = [...ownGifts, ...ownPlans];
  await saveAll(
    store,
    former.map((change) => renamed(change, name)),
    `Rename to ${name}`,
  );
  return {
    undo: () => undoRename(store, former),
    renamedIds: ownGifts.map(({ record }) => record.id),
    left: { gifts: gifts.length - ownGifts.length, plans: plans.length - ownPlans.length },
  };
}
