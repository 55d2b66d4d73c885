import { NavigationBar } from '../ui/NavigationBar.js';

/** The library's bar measures itself and draws each screen a second time, and its back arrow is too small for a thumb. */
export const barOptions = { header: (props) => <NavigationBar {...props} /> };

// The buttons that a keyboard has reached, the latest first.
let reached = [];
addEventListener('focusin', ({ target }) => {
  if (!target.matches('button:focus-visible')) return;
  reached = [target, ...reached.filter((button) => button !== target && button.isConnected)];
});

/** Coming back to a screen puts the focus where it left. */
export const screenListeners = { focus: () => reached.find((button) => button.offsetParent)?.focus() };
