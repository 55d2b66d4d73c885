import {
  foldText,
  isOpenLoan,
  loanHistory,
  loansByPerson,
  loanStanding,
  loanTotals,
  mayChange,
  mayDelete,
  owedOn,
  personKeyOf,
} from '@household-budget/entities';
import { JSON_LIST } from '../../shared/storage/connection.js';
import { isSharedLoan } from './changes.js';

const ascending = (orderOf) => (a, b) => (orderOf(a) < orderOf(b) ? -1 : 1);

/** What was forgiven matters only where more has come off a loan than was lent. */
async function forgivenByLoan(store, loans) {
  const exceeded = loans.filter((loan) => owedOn(loan) < 0);
  const entries =
    exceeded.length > 0
      ? await store.linkedTo(
          exceeded.map(({ id }) => id),
          'entry',
        )
      : [];
  return new Map(loanHistory(exceeded, entries).map(({ loan, forgiven }) => [loan.id, forgiven]));
}

/** Adds the `date` and `memberId` of each loan's first entry, and its standing. Oldest first. */
async function withStandings(store, loans, today) {
  const advances = await store.select(
    `SELECT loan_id, day, member_id FROM entries INDEXED BY loan_advances
     WHERE loan_id IN ${JSON_LIST} AND loan_id NOT NULL AND kind != 'repayment' ORDER BY day DESC, id DESC`,
    [JSON.stringify(loans.map(({ id }) => id))],
  );
  const forgiven = await forgivenByLoan(store, loans);
  const creatorOf = new Map(loans.map(({ id, createdBy }) => [id, createdBy]));
  const firstOf = new Map();
  for (const advance of advances) {
    const rival = firstOf.get(advance.loan_id);
    // Entries have no time of day. Of two on one day, the loan came with its creator's.
    const keepsRival = rival?.day === advance.day && rival.member_id === creatorOf.get(advance.loan_id);
    if (!keepsRival) firstOf.set(advance.loan_id, advance);
  }
  return loans
    .map((loan) => {
      const { day = today, member_id: memberId = loan.createdBy } = firstOf.get(loan.id) ?? {};
      return { ...loanStanding(loan, today, forgiven.get(loan.id)), date: day, memberId };
    })
    .sort(ascending(({ date, updatedAt }) => date + updatedAt));
}

export const loadLoans = async (store, today) => withStandings(store, await store.all('loan'), today);

/** The `matching` loans, their `totals`, and the `people` with such loans that are open, or else `settled`. */
export function overviewOf(loans, { text = '', memberId, direction, settled = false }, baseCurrency) {
  const words = foldText(text).split(' ');
  const mentions = (searched) => words.every((word) => searched.includes(word));
  const matching = loans.filter(
    (loan) =>
      (!memberId || loan.memberId === memberId) &&
      (!text || mentions(foldText(`${loan.counterparty} ${loan.notes ?? ''}`))),
  );
  const listed = matching.filter(
    (loan) => isOpenLoan(loan) !== settled && (!direction || loan.direction === direction),
  );
  return {
    matching,
    totals: loanTotals(matching, baseCurrency),
    people: loansByPerson(listed, baseCurrency),
  };
}

/** The `loan` with this id, all `loans` with the same person, and their `history`. Null if the reader lacks it. */
export async function loadDealings(store, loanId, today) {
  const all = await store.all('loan');
  const named = all.find(({ id }) => id === loanId);
  if (!named) return null;
  const theirs = all.filter((loan) => personKeyOf(loan) === personKeyOf(named));
  const [loans, entries] = await Promise.all([
    withStandings(store, theirs, today),
    store.linkedTo(
      theirs.map(({ id }) => id),
      'entry',
    ),
  ]);
  return { loan: loans.find(({ id }) => id === loanId), loans, history: loanHistory(loans, entries) };
}

/** Everyone on these loans, the latest first, each spelt once. */
export function namesOn(loans) {
  const latestFirst = [...loans].sort(ascending(({ updatedAt }) => updatedAt)).reverse();
  return [...new Map(latestFirst.map((loan) => [personKeyOf(loan), loan.counterparty])).values()];
}

/** The names among `people` that are only on loans which the rest of the household does not see. */
export function secretAmong(people, loans, find) {
  const keysOf = (some) => new Set(some.map(personKeyOf));
  const [asked, shared] = [keysOf(people), keysOf(loans.filter((loan) => isSharedLoan(loan, find)))];
  return namesOn(loans.filter((loan) => asked.has(personKeyOf(loan)) && !shared.has(personKeyOf(loan))));
}

/**
 * The `records` that deleting a loan takes, in order. `blockers` are the entries that the reader may not
 * delete, and `isFinal` says that some could not be brought back.
 */
export async function planDeletion(store, loan) {
  const entries = await store.linkedTo([loan.id], 'entry');
  const [me, { find }] = await Promise.all([store.me(), store.ledgerOf(entries.map(({ id }) => id))]);
  return {
    records: [...entries.map((entry) => ['entry', entry]), ['loan', loan]],
    blockers: entries.filter((entry) => !mayDelete('entry', entry, me, find)),
    isFinal: entries.some((entry) => !mayChange('entry', entry, me, find)),
  };
}
