import { amountReceived, isGift, isInflow, isLoanEntry, toMinor } from '@household-budget/entities';
import { dotted, money } from '../../shared/format.js';
import { accountLabel } from '../accounts/labels.js';
import { categoryIcon } from '../categories/labels.js';
import { stepTitle } from '../loans/labels.js';

const LONGEST_GIST = 40;
const LOAN_TITLES = { loanOut: 'Money lent', loanIn: 'Money borrowed', repayment: 'Loan repayment' };

function transferTitle({ accountId, toAccountId, otherMemberId }, find) {
  const other = find(otherMemberId)?.displayName ?? 'another household';
  if (!accountId) return `Transfer from ${other}`;
  return toAccountId ? 'Transfer' : `Transfer to ${other}`;
}

const namesOf = (categories) => [...new Set(categories.map(({ name }) => name))].join(', ');

/** The first line of the notes, if it is short enough to serve as a name. */
function gistOf({ notes }) {
  const line = notes?.trim().split('\n')[0];
  return line?.length <= LONGEST_GIST && line;
}

function headingOf(entry, categories, find) {
  const loan = find(entry.loanId);
  if (loan) return { icon: '🤝', title: stepTitle(entry, loan) };
  if (entry.kind === 'transfer') return { icon: '🔁', title: transferTitle(entry, find) };
  if (isLoanEntry(entry))
    return { icon: '🤝', title: entry.forgiven ? 'Loan forgiven' : LOAN_TITLES[entry.kind] };
  if (entry.isCorrection) return { icon: '⚖️', title: 'Balance correction' };
  const [fallbackIcon, fallbackTitle] = entry.kind === 'income' ? ['💰', 'Income'] : ['🧾', 'Expense'];
  const icon = categories[0] ? categoryIcon(categories[0], find) : fallbackIcon;
  return {
    icon: entry.isRefund ? '↩️' : icon,
    title: entry.giving?.recipient || entry.shop || namesOf(categories) || gistOf(entry) || fallbackTitle,
  };
}

/** A transfer between two accounts that the reader sees is neither in nor out, except from one of them. */
function figureOf(entry, find, fromAccountId) {
  const isIncoming = entry.kind === 'transfer' && (!entry.accountId || entry.toAccountId === fromAccountId);
  const [amount, currency] = isIncoming
    ? [amountReceived(entry), find(entry.toAccountId)?.currency ?? entry.currency]
    : [entry.amount, entry.currency];
  const minor = toMinor(amount, currency);
  const isInternal = entry.accountId && entry.toAccountId && !fromAccountId;
  if (isInternal || entry.noCash) return { value: money(minor, currency), valueTone: 'muted' };
  if (isIncoming || isInflow(entry))
    return { value: money(minor, currency, { sign: true }), valueTone: 'positive' };
  return { value: money(-minor, currency) };
}

/**
 * An entry as a Row's props. `fromAccountId` is the account whose history it is shown in.
 * A loan's person is named when `find` knows the loan.
 */
export function describeEntry(entry, { find, activeMembers }, fromAccountId) {
  const categories = (entry.splits ?? []).map(({ categoryId }) => find(categoryId)).filter(Boolean);
  const { icon, title } = headingOf(entry, categories, find);
  const accounts = [entry.accountId, entry.toAccountId].map(find).filter(Boolean);
  const facts = [
    entry.isRefund && 'Refund',
    isGift(entry, find) && '💝 Giving',
    entry.noCash && 'No money moved',
    namesOf(categories) !== title &&
      namesOf(categories.filter(({ name }) => name !== title && name !== 'Giving')),
    (accounts.length > 1 || !fromAccountId) && accounts.map(accountLabel).join(' → '),
    activeMembers.length > 1 && find(entry.memberId)?.displayName,
    entry.attachmentPath && '📎',
  ];
  return {
    icon,
    title,
    subtitle: dotted(...new Set(facts)),
    ...figureOf(entry, find, fromAccountId),
  };
}

/** An entry in a few words, for "Not saved" and Undo. */
export function nameOfEntry(entry, directory) {
  const { title } = describeEntry(entry, directory);
  return `${title.trim()}, ${money(toMinor(entry.amount, entry.currency), entry.currency)}`;
}

export const WHO = { expense: 'Who spent', income: 'Who earned', transfer: 'Who sent' };
