import GiftsScreen from '../../screens/giving/GiftsScreen.js';
import GivingScreen from '../../screens/giving/GivingScreen.js';
import MissingReceiptsScreen from '../../screens/giving/MissingReceiptsScreen.js';
import PledgeFormScreen from '../../screens/giving/PledgeFormScreen.js';
import PledgeScreen from '../../screens/giving/PledgeScreen.js';
import PledgesScreen from '../../screens/giving/PledgesScreen.js';
import RecipientScreen from '../../screens/giving/RecipientScreen.js';

export const givingRoutes = {
  Giving: { path: 'giving', screen: GivingScreen },
  Gifts: { path: 'giving/gifts', screen: GiftsScreen },
  Recipient: { path: 'giving/gifts/:id/recipient', screen: RecipientScreen },
  MissingReceipts: { path: 'giving/receipts', screen: MissingReceiptsScreen },
  Pledges: { path: 'giving/pledges', screen: PledgesScreen },
  NewPledge: { path: 'giving/pledges/new', screen: PledgeFormScreen },
  Pledge: { path: 'giving/pledges/:id', screen: PledgeScreen },
  EditPledge: { path: 'giving/pledges/:id/edit', screen: PledgeFormScreen },
};
