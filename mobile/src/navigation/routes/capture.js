import ScanScreen from '../../screens/scan/ScanScreen.js';

export const captureRoutes = {
  Scan: { path: 'scan', screen: ScanScreen },
};
