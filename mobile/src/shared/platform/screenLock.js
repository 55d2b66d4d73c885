import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { BackHandler, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { duringErrand } from '../errands.js';

export const canLock = true;

/** Asks for a fingerprint, face or the phone's PIN. Gives `passed`, `refused` or `noScreenLock`. */
export async function askForOwner(promptMessage) {
  // `isEnrolledAsync` would be false on a phone that has only a PIN.
  if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'noScreenLock';
  const { success, error } = await duringErrand(() => authenticateAsync({ promptMessage }));
  if (success) return 'passed';
  return ['not_enrolled', 'passcode_not_set', 'not_available'].includes(error) ? 'noScreenLock' : 'refused';
}

/** Keeps the app's content out of the app switcher. Android can do so only by also refusing screenshots. */
export function hideFromSwitcher(isHidden) {
  if (Platform.OS === 'android')
    return isHidden ? ScreenCapture.preventScreenCaptureAsync() : ScreenCapture.allowScreenCaptureAsync();
  return isHidden
    ? ScreenCapture.enableAppSwitcherProtectionAsync(1)
    : ScreenCapture.disableAppSwitcherProtectionAsync();
}

/** Draws above everything, open sheets included. iOS would not present a Modal beside a sheet's own. */
export function TopLayer({ children }) {
  if (Platform.OS === 'ios')
    return <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>;
  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={BackHandler.exitApp}>
      {children}
    </Modal>
  );
}
