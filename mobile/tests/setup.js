// Stand-ins for native code. Those that hold data are in fakes/.
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-simple-toast', () => ({ show: jest.fn(), SHORT: 2 }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US', currencyCode: 'USD', regionCode: 'US' }],
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: (props) => require('react').createElement('DateTimePicker', { testID: 'calendar', ...props }),
  DateTimePickerAndroid: { open: jest.fn() },
}));
// The preset's Modal hides without the event that iOS then sends.
jest.mock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: function Modal({ visible = true, ...props }) {
    const { createElement, useEffect } = require('react');
    useEffect(() => void (visible || props.onDismiss()));
    return visible ? createElement('Modal', props) : null;
  },
}));
jest.mock('expo-linking', () => ({ createURL: () => 'householdbudget://' }));
jest.mock('socket.io-client', () => {
  const socket = { active: true, on: () => socket, off: () => socket, disconnect: () => socket };
  return { io: () => socket };
});
