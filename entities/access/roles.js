// Building blocks for who may write a record. Each is `(record, writer, find) => boolean`.
import { isOpen } from './audiences.js';

export const ROLES = ['owner', 'admin', 'member', 'viewer'];

export const isManager = (member) => member.role === 'owner' || member.role === 'admin';

export const isViewer = (member) => member.role === 'viewer';

/** Its owner always; owner and admin too while it is shared. */
export const mayManageAccount = (account, writer) =>
  isOpen(account, writer) && (account.ownerMemberId === writer.id || isManager(writer));

/** For what is recorded on an account: its author, or whoever manages the account. */
export const mayAmend = (record, account, writer) =>
  isOpen(account, writer) && (record.createdBy === writer.id || mayManageAccount(account, writer));

export const mayAmendOnAccount = (record, writer, find) => mayAmend(record, find(record.accountId), writer);

/** For budgets and pledges: shared ones are the managers', private ones their owner's. */
export const mayPlan = (record, writer) =>
  record.visibility === 'shared' ? isManager(writer) : record.ownerMemberId === writer.id;

/** Viewers record on their own only-me accounts and nowhere else. */
export const mayRecordOn = (account, writer) =>
  isOpen(account, writer) && (!isViewer(writer) || account.visibility === 'private');

/** A balance-only account takes transfers from anyone, though only its owner records on it. */
export const maySendTo = (account, writer) =>
  mayRecordOn(account, writer) || (account?.visibility === 'balance' && !isViewer(writer));
