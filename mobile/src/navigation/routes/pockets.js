import IncomePlanFormScreen from '../../screens/incomePlans/IncomePlanFormScreen.js';
import IncomePlansScreen from '../../screens/incomePlans/IncomePlansScreen.js';
import PocketFormScreen from '../../screens/pockets/PocketFormScreen.js';
import PocketScreen from '../../screens/pockets/PocketScreen.js';
import PocketsScreen from '../../screens/pockets/PocketsScreen.js';
import { closedToViewers } from '../closedToViewers.js';

export const pocketRoutes = {
  Pockets: { path: 'pockets', screen: PocketsScreen },
  NewPocket: { path: 'pockets/new', screen: PocketFormScreen },
  Pocket: { path: 'pockets/:id', screen: PocketScreen },
  EditPocket: { path: 'pockets/:id/edit', screen: closedToViewers(PocketFormScreen, 'pocket') },
  IncomePlans: { path: 'income-plans', screen: IncomePlansScreen },
  NewIncomePlan: { path: 'income-plans/new', screen: IncomePlanFormScreen },
  EditIncomePlan: {
    path: 'income-plans/:id/edit',
    screen: closedToViewers(IncomePlanFormScreen, 'incomePlan'),
  },
};
