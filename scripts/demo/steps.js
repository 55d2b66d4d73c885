import { addAccounts } from './accounts.js';
import { addBills } from './bills.js';
import { addBudgets } from './budgets.js';
import { addEverydayMoney } from './everyday.js';
import { addGiving } from './giving.js';
import { addLoans } from './loans.js';
import { addPockets } from './pockets.js';
import { addShoppingLists } from './shopping.js';

export const STEPS = [
  addAccounts,
  addEverydayMoney,
  addBudgets,
  addLoans,
  addGiving,
  addBills,
  addPockets,
  addShoppingLists,
];
