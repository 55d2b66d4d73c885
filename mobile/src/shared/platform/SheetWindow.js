import { useLayoutEffect } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';

// Left out, an iPhone on its side turns upright for as long as the sheet is open.
const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

/** iOS refuses to present anything, the photo picker included, until the Modal before it reports `onDismiss`. */
export const mustAwaitDismissal = Platform.OS === 'ios';

export const isDetached = false;

/** The Modal that a sheet sits in. */
export function SheetWindow(props) {
  // The sheet avoids only a keyboard that one of its own fields opened.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      {...props}
    />
  );
}
