import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { usePreference } from '../../shared/config/preferences.js';
import { isOnErrand } from '../../shared/errands.js';
import { askForOwner, hideFromSwitcher } from '../../shared/platform/screenLock';
import { createLock } from './lock.js';

export const useLockPreference = () => usePreference('appLock', false);

/** A lock that follows the app while `isOn`. If it is on from the start, it starts locked. */
export function useLock(isOn) {
  const [lock] = useState(() =>
    createLock({ isLocked: isOn, askForOwner, isOnErrand, now: () => Date.now() }),
  );

  useEffect(() => {
    if (!isOn) return lock.reset();
    const subscription = AppState.addEventListener('change', lock.follow);
    hideFromSwitcher(true);
    if (lock.state.get().isLocked) lock.unlock();
    return () => {
      subscription.remove();
      hideFromSwitcher(false);
    };
  }, [lock, isOn]);

  return lock;
}
