// A statement is for the other person. It holds their loans, and no account, member or note.
import { formatDay, formatMoney, isAdvance, isOpenLoan, loanTotals } from '@household-budget/entities';
import { loanTitle, stepTitle } from './labels.js';

const STEPS_IN_TEXT = 5;

const COLUMNS = [
  { label: 'Date', type: 'date' },
  { label: 'What happened' },
  { label: 'Amount', type: 'money' },
  { label: 'Owed after', type: 'money' },
];

const wordsIn = (locale) => ({
  money: (minor, currency) => formatMoney(minor, currency, { locale }),
  day: (day) => formatDay(day, { locale }),
});

const signed = ({ entry, minor }) => (isAdvance(entry) ? minor : -minor);

function whatHappened({ entry, loan }) {
  const isInKind = entry.noCash && !entry.forgiven && !isAdvance(entry);
  return `${stepTitle(entry, loan)}${isInKind ? ', without money' : ''}`;
}

function positionLines(loans, { money }) {
  const name = loans[0].counterparty;
  const lines = loanTotals(loans).map(({ currency, net }) => {
    if (net === 0) return `What is owed each way in ${currency} cancels out.`;
    return `${name} ${net > 0 ? 'owes' : 'is owed'} ${money(Math.abs(net), currency)}.`;
  });
  return lines.length > 0 ? lines : ['Everything is settled.'];
}

function standingOf(loan, { money, day }) {
  const { owed, overdue, next, currency } = loan;
  if (!isOpenLoan(loan)) return owed < 0 ? `overpaid by ${money(-owed, currency)}` : 'settled';
  const left = `${money(owed, currency)} left`;
  if (!next) return left;
  const [minor, when] = overdue > 0 ? [overdue, 'overdue since'] : [next.left, 'due on'];
  return `${left}, ${minor < owed ? `${money(minor, currency)} ` : ''}${when} ${day(next.day)}`;
}

const headingOf = (loan, words) => `${loanTitle(loan)}, ${words.day(loan.date)}: ${standingOf(loan, words)}`;

const stepsOf = (loan, history) => history.filter((step) => step.loan.id === loan.id);

/** For the export layer. */
export function statementDocument({ loans, history }, { today, locale }) {
  const words = wordsIn(locale);
  return {
    title: `Statement for ${loans[0].counterparty}`,
    subtitle: words.day(today),
    notes: positionLines(loans, words),
    sections: loans.map((loan) => {
      const cell = (minor) => ({ minor, currency: loan.currency });
      return {
        heading: headingOf(loan, words),
        columns: COLUMNS,
        rows: stepsOf(loan, history).map((step) => [
          step.entry.date,
          whatHappened(step),
          cell(signed(step)),
          cell(step.owed),
        ]),
        totals: [[loan.owed < 0 ? 'Overpaid' : 'Still owed', null, null, cell(Math.abs(loan.owed))]],
      };
    }),
  };
}

/** Short enough for a message: the latest steps of what is open, or of the last loan if nothing is. */
export function statementText({ loans, history }, { today, locale }) {
  const words = wordsIn(locale);
  const open = loans.filter(isOpenLoan);
  const paragraphs = (open.length > 0 ? open : loans.slice(-1)).map((loan) => {
    const lines = stepsOf(loan, history).map(
      (step) =>
        `${words.day(step.entry.date)}: ${whatHappened(step)}, ${words.money(step.minor, loan.currency)}`,
    );
    const earlier = lines.length > STEPS_IN_TEXT ? ['…'] : [];
    return [headingOf(loan, words), ...earlier, ...lines.slice(-STEPS_IN_TEXT)];
  });
  const top = [`Statement for ${loans[0].counterparty}, ${words.day(today)}`, ...positionLines(loans, words)];
  return [top, ...paragraphs].map((lines) => lines.join('\n')).join('\n\n');
}
