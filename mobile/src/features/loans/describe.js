// Loans, people and steps as Rows' props.
import { countOf, isAdvance, isOpenLoan, listOf, loanStepOf, toMinor } from '@household-budget/entities';
import { day, dotted, money, plainDay } from '../../shared/format.js';
import { accountLabel } from '../accounts/labels.js';
import { describeDueDay } from '../due/describe.js';
import { isSharedLoan } from './changes.js';
import { SIDES } from './labels.js';

const lockOf = (loans, find) => (loans.every((loan) => isSharedLoan(loan, find)) ? '' : '🔒 ');

/** The household speaks as "we". What only the reader sees is theirs alone. */
export function partyOf(loans, find) {
  const isPersonal = loans.length > 0 && !loans.some((loan) => isSharedLoan(loan, find));
  return isPersonal ? { us: 'you', we: 'You' } : { us: 'us', we: 'We' };
}

/** "Lent 4 Jan", which tells one person's loans apart. */
export const loanLabel = (loan, find) =>
  `${lockOf([loan], find)}${loan.direction === 'lent' ? 'Lent' : 'Borrowed'} ${plainDay(loan.date)}`;

function describeNet({ currency, net }, { us, we }) {
  const value = money(Math.abs(net), currency);
  if (net === 0) return { value, detail: 'evens out' };
  return net > 0
    ? { value, valueTone: 'positive', detail: `owes ${us}` }
    : { value, valueTone: 'negative', detail: `${we.toLowerCase()} owe` };
}

function describeSettled(loans) {
  const overpaid = loans.filter(({ owed }) => owed < 0);
  const amounts = overpaid.map(({ owed, currency }) => money(-owed, currency));
  return amounts.length > 0
    ? { value: amounts.join('\n'), valueTone: 'warning', detail: 'overpaid' }
    : { value: 'Settled', valueTone: 'muted' };
}

function describeLateness({ overdue, dueDay }, today) {
  if (overdue.length === 0) return dueDay ? describeDueDay(dueDay, today) : {};
  const amounts = listOf(overdue.map(({ minor, currency }) => money(minor, currency)));
  return { subtitle: `${amounts} overdue since ${plainDay(dueDay)}`, subtitleTone: 'negative' };
}

export function describePerson(person, { find }, today) {
  const { name, loans, totals } = person;
  const party = partyOf(loans, find);
  const [first, ...others] = totals.map((total) => describeNet(total, party));
  const { subtitle, subtitleTone } = describeLateness(person, today);
  const about = loans.length > 1 ? countOf(loans.length, 'loan') : `Since ${plainDay(loans[0].date)}`;
  return {
    initial: name,
    title: name,
    subtitle: lockOf(loans, find) + dotted(subtitle, (loans.length > 1 || !subtitle) && about),
    subtitleTone,
    ...(first ?? describeSettled(loans)),
    ...(others.length > 0 && {
      detail: [first.detail, ...others.map(({ value, detail }) => `and ${detail} ${value}`)].join('\n'),
    }),
  };
}

export function describeLoan(loan, { find }, today) {
  const { direction, currency, owed, overdue, next } = loan;
  const lateness = { overdue: overdue > 0 ? [{ minor: overdue, currency }] : [], dueDay: next?.day };
  const { subtitle, subtitleTone } = describeLateness(lateness, today);
  const whole = money(toMinor(loan.principal, currency), currency);
  return {
    icon: direction === 'lent' ? '↗️' : '↙️',
    title: loanLabel(loan, find),
    subtitle: dotted(subtitle, loan.notes),
    subtitleTone,
    ...(isOpenLoan(loan)
      ? {
          value: money(owed, currency),
          valueTone: SIDES[direction].tone,
          detail: Number(loan.repaid) > 0 ? `left of ${whole}` : 'left',
        }
      : { detail: whole, ...describeSettled([loan]) }),
  };
}

function headingOf({ entry, loan }) {
  const icon = entry.direction === 'in' ? '↙️' : '↗️';
  if (isAdvance(entry)) return { icon, title: loan.direction === 'lent' ? 'Lent' : 'Borrowed' };
  if (entry.forgiven) return { icon: '🕊️', title: 'Forgiven' };
  return entry.noCash ? { icon: '🔁', title: 'Repaid without money' } : { icon, title: 'Repayment' };
}

function sourceOf(entry, find) {
  if (entry.noCash) return loanStepOf(entry) === 'advance' && 'No balance moved';
  const account = find(entry.accountId);
  return account
    ? accountLabel(account)
    : `Through ${find(entry.memberId)?.displayName ?? 'a former member'}`;
}

/** A line of `loanHistory`. Among several loans, it says which it is on. */
export function describeStep(step, { find }, isAmongOthers) {
  const { entry, loan, minor, owed } = step;
  const { currency } = loan;
  const isIncoming = entry.direction === 'in';
  const figure = entry.noCash
    ? { value: money(minor, currency), valueTone: 'muted' }
    : {
        value: money(isIncoming ? minor : -minor, currency, { sign: true }),
        valueTone: isIncoming ? 'positive' : undefined,
      };
  return {
    ...headingOf(step),
    subtitle: dotted(
      day(entry.date),
      sourceOf(entry, find),
      entry.currency !== currency && money(toMinor(entry.amount, entry.currency), entry.currency),
      isAmongOthers &&
        !(isAdvance(entry) && entry.date === loan.date) &&
        `${lockOf([loan], find)}loan of ${plainDay(loan.date)}`,
      entry.notes,
      entry.attachmentPath && '📎',
    ),
    ...figure,
    detail: `${money(Math.abs(owed), currency)} ${owed < 0 ? 'overpaid' : 'left'}`,
  };
}

/** "$300.00 of $1,000.00 repaid · $50.00 forgiven · $100.00 monthly". */
export function progressLine({ principal, repaid, currency, instalment }, history) {
  const format = (amount) => money(toMinor(amount, currency), currency);
  const forgiven = history.at(-1)?.forgiven ?? 0;
  return dotted(
    `${money(toMinor(repaid, currency) - forgiven, currency)} of ${format(principal)} repaid`,
    forgiven > 0 && `${money(forgiven, currency)} forgiven`,
    instalment && `${format(instalment.amount)} ${instalment.repeat}`,
  );
}
