import { isDebt } from '@household-budget/entities';
import { likeliestAccounts } from '../accounts/choices.js';

/** The accounts that the reader may add a pocket to. A card or a loan has no money to earmark. */
export const accountsForPockets = (directory) =>
  likeliestAccounts(directory).filter(({ type }) => !isDebt(type));
