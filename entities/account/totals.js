import { toBigMinor, totalsByCurrency } from '../money/amounts.js';

/** In minor units, as a BigInt. */
export const balanceOf = ({ balance, currency }) => toBigMinor(balance, currency);

/** Per currency, every balance that the reader gets: balance-only and archived ones too. */
export const householdTotals = (accounts, baseCurrency) =>
  totalsByCurrency(
    accounts.map((account) => ({ currency: account.currency, minor: balanceOf(account) })),
    baseCurrency,
  );

/** What is owed on a card, and what is left of its limit (null without one). */
export function cardFiguresOf(card) {
  const owed = -balanceOf(card);
  return { owed, available: card.creditLimit ? toBigMinor(card.creditLimit, card.currency) - owed : null };
}

/** Cards and loan accounts hold a debt, so people think of their balance the other way round. */
export const isDebt = (accountType) => accountType === 'card' || accountType === 'loan';
