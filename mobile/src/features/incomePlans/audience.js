import { listOf } from '@household-budget/entities';
import { isSharedTarget } from './labels.js';

/** What others learn from an income's allocations where these cross between shared and not, or ''. */
export function describeCrossings(income, { shares, rows }, { writer, find }, format) {
  const source = find(income.accountId);
  const isPublic = source.visibility === 'shared';
  const crossed = rows.filter(({ type }) => type === 'entry').map(({ record }) => find(record.toAccountId));
  const bridged = crossed.filter(({ visibility }) => (visibility === 'shared') !== isPublic);
  const watched = crossed.filter(({ visibility }) => visibility === 'balance');
  const funded = shares
    .filter(({ targetId }) => !isPublic && isSharedTarget(find(targetId), find))
    .map(({ targetId, minor }) => `${format(minor, income.currency)} into ${find(targetId).name}`);
  const namesOf = (accounts) => listOf(accounts.map(({ name }) => name));

  const transfer = isPublic
    ? `“Transfer to ${writer.displayName}” on ${source.name}, with its amount and date, but not the pocket`
    : `“Transfer from ${writer.displayName}” on ${namesOf(bridged)}`;
  return [
    funded.length > 0 && `Everyone will see that you put ${listOf(funded)}, and when, but not the income.`,
    bridged.length > 0 && `Others will see ${transfer}.`,
    watched.length > 0 && `Everyone will see the balance of ${namesOf(watched)} change.`,
  ]
    .filter(Boolean)
    .join(' ');
}
