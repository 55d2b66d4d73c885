import { createContext, useContext, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { enlarged, useTextScale } from '../platform/textSize';
import { size } from '../theme/index.js';

const CRAMPED_BELOW = 260;

const RoomContext = createContext({ width: size.page, scale: 1, isCramped: false });

/** The page's `width`, the reader's text `scale`, and whether the two leave room for only one thing to a line. */
export const useRoom = () => useContext(RoomContext);

function Provider({ width, scale, isCramped, children }) {
  const room = useMemo(() => ({ width, scale, isCramped }), [width, scale, isCramped]);
  return <RoomContext value={room}>{children}</RoomContext>;
}

/** The whole window. It is watched once for all, so a keyboard that changes only its height redraws nothing. */
export function WholeRoom({ children }) {
  const width = Math.min(useWindowDimensions().width, size.page);
  const scale = useTextScale();
  return <Provider {...{ width, scale, children }} isCramped={width / scale < CRAMPED_BELOW} />;
}

/** For what shares its line with a control that is `by` wide. */
export function Narrower({ by, children }) {
  const room = useRoom();
  return <Provider {...{ ...room, children }} width={room.width - by} />;
}

/** For controls that must leave the content its room. Their text grows to `largest` at most, and they stay side by side. */
export function BarRoom({ largest, children }) {
  const { width, scale } = useRoom();
  return <Provider {...{ width, children }} scale={Math.min(scale, largest)} isCramped={false} />;
}

/** The props that show text of `style` at the room's scale, heeding React Native's own two limits. */
export function useScaledText(style, { allowFontScaling = true, maxFontSizeMultiplier = Infinity } = {}) {
  const scale = Math.min(useRoom().scale, allowFontScaling ? maxFontSizeMultiplier : 1);
  return { style: enlarged(style, scale), maxFontSizeMultiplier: Math.max(1, scale) };
}
