import { addAccounts } from './accounts.js';
import { addEverydayMoney } from './everyday.js';

export const STEPS = [addAccounts, addEverydayMoney];
