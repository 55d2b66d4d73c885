import { isDebt, mayRecordOn, maySendTo } from '@household-budget/entities';

const offered = (rule) => (directory, chosenId) =>
  directory.accounts.filter(
    (account) => rule(account, directory.me) && (!account.archived || account.id === chosenId),
  );

/** The accounts to offer. An archived one stays while it is `chosenId`. */
export const accountsToRecordOn = offered(mayRecordOn);

export const accountsToSendTo = offered(maySendTo);

const EVERYDAY_FIRST = ['joint', 'bank', 'cash', 'card', 'wallet', 'savings', 'loan'];

/** Accounts to record on, the likeliest first: those in `recentIds`, then everyday ones in the base currency. */
export function likeliestAccounts(directory, recentIds = [], chosenId) {
  const rankOf = ({ id, type, currency, visibility }) => {
    if (recentIds.includes(id)) return recentIds.indexOf(id) - recentIds.length;
    const isForeign = currency !== directory.household.baseCurrency;
    return isForeign * 100 + (visibility !== 'shared') * 10 + EVERYDAY_FIRST.indexOf(type);
  };
  return accountsToRecordOn(directory, chosenId).sort((a, b) => rankOf(a) - rankOf(b));
}

/** The same for a `kind` of entry. Wages do not follow the last purchase onto a credit card. */
export function likeliestAccountsFor(kind, directory, { accountIds, incomeAccountIds }, chosenId) {
  const holdsMoney = (id) => !isDebt(directory.find(id)?.type);
  const recentIds = {
    expense: accountIds,
    income: [...incomeAccountIds, ...accountIds.filter(holdsMoney)],
    transfer: accountIds.filter(holdsMoney),
  };
  return likeliestAccounts(directory, recentIds[kind], chosenId);
}

/** Where money for `member` can go: an account of their own, best in `currency`. */
export function accountForGift(directory, member, currency) {
  const theirs = accountsToSendTo(directory).filter(
    ({ ownerMemberId, type }) => ownerMemberId === member.id && !['joint', 'loan'].includes(type),
  );
  const rankOf = (account) => (account.currency !== currency) * 10 + EVERYDAY_FIRST.indexOf(account.type);
  return theirs.sort((a, b) => rankOf(a) - rankOf(b))[0];
}
