// These take loans as `loanStanding` gives them.
import { groupBy } from '../groupBy.js';
import { sum, totalsByCurrency } from '../money/amounts.js';
import { foldText } from '../text/index.js';

export const isOpenLoan = ({ owed }) => owed > 0;

export const personKeyOf = ({ counterparty }) => foldText(counterparty);

/** `{ currency, lent, borrowed, net }` for each currency in which something is owed. */
export function loanTotals(loans, firstCurrency) {
  const open = loans.filter(isOpenLoan);
  const owedIn = (currency, direction) =>
    sum(open.map((loan) => (loan.currency === currency && loan.direction === direction ? loan.owed : 0)));
  const amounts = open.map(({ currency, owed }) => ({ currency, minor: owed }));
  return totalsByCurrency(amounts, firstCurrency).map(({ currency }) => {
    const [lent, borrowed] = [owedIn(currency, 'lent'), owedIn(currency, 'borrowed')];
    return { currency, lent, borrowed, net: lent - borrowed };
  });
}

function personOf([key, loans], firstCurrency) {
  const dueDays = loans.flatMap(({ next }) => next?.day ?? []);
  const late = loans.filter(({ overdue }) => overdue > 0);
  return {
    key,
    name: loans[0].counterparty,
    loans,
    totals: loanTotals(loans, firstCurrency),
    overdue: totalsByCurrency(
      late.map(({ currency, overdue }) => ({ currency, minor: overdue })),
      firstCurrency,
    ),
    dueDay: dueDays.sort()[0] ?? null,
  };
}

/** Loans by person, whatever the case, accents and spaces of the name. Whoever is due first comes first. */
export function loansByPerson(loans, firstCurrency) {
  const orderOf = ({ dueDay, key }) => `${dueDay ?? 'never'} ${key}`;
  return [...groupBy(loans, personKeyOf)]
    .map((group) => personOf(group, firstCurrency))
    .sort((a, b) => (orderOf(a) < orderOf(b) ? -1 : 1));
}
