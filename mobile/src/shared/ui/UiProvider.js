import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogProvider } from './DialogProvider.js';
import { WholeRoom } from './Room.js';
import { ToastProvider } from './ToastProvider.js';

/** Goes inside the theme and around the navigation. */
export function UiProvider({ children }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <WholeRoom>
          <ToastProvider>
            <DialogProvider>{children}</DialogProvider>
          </ToastProvider>
        </WholeRoom>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
