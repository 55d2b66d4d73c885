import { AppState } from 'react-native';

/** Calls `listener` when the app comes back to the front. Returns a function to stop. */
export function onWake(listener) {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => subscription.remove();
}
