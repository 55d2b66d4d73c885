import { account } from '../account/record.js';
import { cardBill, plannedPayment } from '../bill/record.js';
import { budget, budgetMove } from '../budget/record.js';
import { category } from '../category/record.js';
import { entry } from '../entry/record.js';
import { pledge } from '../giving/record.js';
import { loan } from '../loan/record.js';
import { incomePlan, pocket, pocketMove } from '../pocket/record.js';
import { listItem, shoppingList } from '../shopping/record.js';
import { household, member } from './household.js';

/** Every record type, each after the types that it cannot exist without. */
export const DECLARATIONS = [
  household,
  member,
  category,
  account,
  loan,
  plannedPayment,
  entry,
  cardBill,
  budget,
  budgetMove,
  pledge,
  pocket,
  pocketMove,
  incomePlan,
  shoppingList,
  listItem,
];

/** The few records that every screen needs. They come first in a pull from the start. */
export const ESSENTIAL_TYPES = ['household', 'member', 'account', 'category'];

const byType = new Map(DECLARATIONS.map((declaration) => [declaration.type, declaration]));

export const declarationOf = (type) => byType.get(type);
