import { createContext, useContext, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useTextScale } from '../platform/textSize';
import { size } from '../theme/index.js';

const CRAMPED_BELOW = 260;

const RoomContext = createContext({ width: size.page, scale: 1, isCramped: false });

/** Watches the window once for all, so that a keyboard that changes only its height redraws nothing. */
export function RoomProvider({ children }) {
  const width = Math.min(useWindowDimensions().width, size.page);
  const scale = useTextScale();
  const room = useMemo(() => ({ width, scale, isCramped: width / scale < CRAMPED_BELOW }), [width, scale]);
  return <RoomContext value={room}>{children}</RoomContext>;
}

/** The page's `width`, the reader's text `scale`, and whether the two leave room for only one thing to a line. */
export const useRoom = () => useContext(RoomContext);
