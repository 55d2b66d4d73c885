import { useEffect, useState } from 'react';
import { Modal } from 'react-native';

export const mustAwaitDismissal = false;

/** An attached sheet is clipped by boxes that a browser scrolls, for good, to show the focus while it slides in. */
export const isDetached = true;

export function SheetWindow(props) {
  // Modal notes where to return the focus only after a field with `autoFocus` has taken it.
  const [opener] = useState(() => document.activeElement);
  useEffect(
    () => () =>
      // Once Modal has let go, and unless the next sheet or screen has taken the focus.
      queueMicrotask(() => document.activeElement === document.body && opener.focus()),
    [opener],
  );
  return <Modal transparent {...props} />;
}
