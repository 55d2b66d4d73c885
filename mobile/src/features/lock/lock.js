import { observable } from '../../shared/observable.js';

// Long enough to pick a photo. A phone that was put down with the picker open locks all the same.
const LONGEST_ERRAND_MS = 120_000;

const OPEN = { isLocked: false, isAway: false, hasOpened: true, needsPassword: false };

/**
 * When the app is locked. `state` is `{ isLocked, isAway, hasOpened, needsPassword }`, and `follow` takes each
 * AppState. Being `inactive` only hides the app: a call or the notification shade does that.
 */
export function createLock({ isLocked, askForOwner, isOnErrand, now }) {
  const state = observable({ ...OPEN, isLocked, hasOpened: !isLocked });
  const update = (changes) => state.set({ ...state.get(), ...changes });
  const open = () => update({ isLocked: false, hasOpened: true, needsPassword: false });
  let departure = null;
  let asking = null;

  async function ask() {
    const answer = await askForOwner('Unlock Household Budget').catch(() => 'noScreenLock');
    if (answer === 'passed') open();
    else update({ needsPassword: answer === 'noScreenLock' });
  }

  const unlock = () => (asking ??= ask().finally(() => (asking = null)));

  function isBackFromErrand() {
    const awayMs = now() - departure.at;
    return departure.isErrand && awayMs >= 0 && awayMs < LONGEST_ERRAND_MS;
  }

  function follow(appState) {
    if (appState === 'background') departure ??= { at: now(), isErrand: isOnErrand() };
    if (appState !== 'active') return update({ isAway: true });
    const mustAsk = Boolean(departure) && !isBackFromErrand();
    departure = null;
    update({ isAway: false, isLocked: state.get().isLocked || mustAsk });
    return mustAsk ? unlock() : undefined;
  }

  function reset() {
    departure = null;
    state.set(OPEN);
  }

  return { state, follow, unlock, open, reset };
}
