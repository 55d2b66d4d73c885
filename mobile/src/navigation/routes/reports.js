import ReportsScreen from '../../screens/reports/ReportsScreen.js';

export const reportRoutes = {
  Reports: { path: 'reports', screen: ReportsScreen },
};
