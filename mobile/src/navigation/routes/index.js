import { accountRoutes } from './accounts.js';
import { billRoutes } from './bills.js';
import { budgetRoutes } from './budgets.js';
import { captureRoutes } from './capture.js';
import { entryRoutes } from './entries.js';
import { givingRoutes } from './giving.js';
import { homeRoutes } from './home.js';
import { loanRoutes } from './loans.js';
import { pocketRoutes } from './pockets.js';
import { reportRoutes } from './reports.js';
import { settingsRoutes } from './settings.js';
import { shoppingRoutes } from './shopping.js';

export const householdRoutes = {
  ...homeRoutes,
  ...accountRoutes,
  ...entryRoutes,
  ...budgetRoutes,
  ...captureRoutes,
  ...loanRoutes,
  ...givingRoutes,
  ...billRoutes,
  ...pocketRoutes,
  ...reportRoutes,
  ...settingsRoutes,
  ...shoppingRoutes,
};
