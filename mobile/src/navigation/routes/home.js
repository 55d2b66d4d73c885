import HomeScreen from '../../screens/home/HomeScreen.js';
import MoreScreen from '../../screens/home/MoreScreen.js';
import SyncScreen from '../../screens/sync/SyncScreen.js';

export const homeRoutes = {
  Home: { path: '', screen: HomeScreen },
  More: { path: 'more', screen: MoreScreen },
  Sync: { path: 'sync-status', screen: SyncScreen },
};
