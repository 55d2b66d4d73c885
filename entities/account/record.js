import { everyone, isOpen, VISIBILITIES } from '../access/audiences.js';
import { mayManageAccount } from '../access/roles.js';
import { invalid } from '../errors.js';
import { declareRecord, total } from '../records/declare.js';
import { amount, choice, currency, fixed, flag, name, optional, wholeNumber } from '../records/fields.js';

const ACCOUNT_TYPES = ['bank', 'cash', 'wallet', 'savings', 'joint', 'card', 'loan'];

const CARD_FIELDS = ['id', 'name', 'type', 'currency', 'visibility', 'ownerMemberId', 'archived', 'balance'];
const HISTORY_TYPES = ['entry', 'loan', 'pocket'];

/** Narrowing would take from other members what they recorded here. Transfers in do not count. */
async function refuseTakingHistory(account, ledger) {
  const othersRecorded = (await ledger.linkingTo([account.id])).some(
    ({ type, record, deleted }) =>
      !deleted &&
      HISTORY_TYPES.includes(type) &&
      record.accountId === account.id &&
      record.createdBy !== account.ownerMemberId,
  );
  if (othersRecorded) {
    throw invalid(
      'visibility',
      'Other members have recorded on this account, so it stays shared. Archive it and go on in a new one.',
      'others_recorded_here',
    );
  }
}

export const account = declareRecord({
  type: 'account',
  noun: 'account',
  owned: true,
  archivedOnly: true,
  fields: {
    name: name('Name'),
    type: choice('Type', ACCOUNT_TYPES),
    currency: fixed(currency()),
    openingBalance: amount('Opening balance', { signed: true, allowZero: true }),
    visibility: choice('Visibility', VISIBILITIES),
    creditLimit: optional(amount('Credit limit', { allowZero: true })),
    statementDay: optional(wholeNumber('Statement day', 1, 31)),
    dueDay: optional(wholeNumber('Due day', 1, 31)),
    archived: flag('Archived'),
  },
  derived: { balance: total },
  addsTo: (record) => [{ id: record.id, field: 'balance', amount: record.openingBalance }],

  seenBy: (record, reader) => isOpen(record, reader) || record.visibility === 'balance',
  mask: (record, reader) => (isOpen(record, reader) ? null : { only: CARD_FIELDS }),
  accountsOf: (record) => [record],
  mayCreate: everyone,
  mayChange: mayManageAccount,

  async checkAgainst(record, stored, ledger) {
    if (record.visibility === 'shared') return;
    if (record.type === 'joint') throw invalid('visibility', 'A joint account is always shared.');
    if (stored?.visibility === 'shared') await refuseTakingHistory(record, ledger);
  },
});
