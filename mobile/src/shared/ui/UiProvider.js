import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogProvider } from './DialogProvider.js';
import { RoomProvider } from './RoomProvider.js';
import { ToastProvider } from './ToastProvider.js';

/** Goes inside the theme and around the navigation. */
export function UiProvider({ children }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <RoomProvider>
          <ToastProvider>
            <DialogProvider>{children}</DialogProvider>
          </ToastProvider>
        </RoomProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
