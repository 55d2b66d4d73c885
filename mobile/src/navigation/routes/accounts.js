import AccountFormScreen from '../../screens/accounts/AccountFormScreen.js';
import AccountScreen from '../../screens/accounts/AccountScreen.js';
import AccountsScreen from '../../screens/accounts/AccountsScreen.js';
import PreviewScreen from '../../screens/accounts/PreviewScreen.js';
import { closedToViewers } from '../closedToViewers.js';

export const accountRoutes = {
  Accounts: { path: 'accounts', screen: AccountsScreen },
  NewAccount: { path: 'accounts/new', screen: AccountFormScreen },
  Preview: { path: 'accounts/preview', screen: PreviewScreen },
  Account: { path: 'accounts/:id', screen: AccountScreen },
  EditAccount: { path: 'accounts/:id/edit', screen: closedToViewers(AccountFormScreen, 'account') },
};
