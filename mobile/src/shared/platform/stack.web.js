import { HeaderBackButton } from '@react-navigation/elements';
import { size, space } from '../theme/index.js';

const BACK = {
  width: size.target,
  height: size.target,
  justifyContent: 'center',
  marginHorizontal: space.xs,
};

/** The library's bar has a back arrow too small for a thumb, and draws a long title over the buttons. */
export const barOptions = {
  headerLeft: (props) => props.canGoBack && <HeaderBackButton {...props} style={BACK} />,
  headerTitleContainerStyle: { flexShrink: 1, marginEnd: 0 },
  headerRightContainerStyle: { flexBasis: 'auto', maxWidth: '60%', marginStart: 'auto' },
};

// The buttons that a keyboard has reached, the latest first.
let reached = [];
addEventListener('focusin', ({ target }) => {
  if (!target.matches('button:focus-visible')) return;
  reached = [target, ...reached.filter((button) => button !== target && button.isConnected)];
});

/** Coming back to a screen puts the focus where it left. */
export const screenListeners = { focus: () => reached.find((button) => button.offsetParent)?.focus() };
