// A screen can change between the two halves of a double tap, and put a Save under the finger.
export const DOUBLE_TAP = { ms: 350, reach: 24 };

let last = null;

/** Whether a press on `control` only finishes a double tap that began on another. A key has no position. */
export function isStrayTap(control, event) {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  const [before, at] = [last, event?.timeStamp];
  const isStray =
    before &&
    before.control !== control &&
    at - before.at < DOUBLE_TAP.ms &&
    Math.hypot(x - before.x, y - before.y) < DOUBLE_TAP.reach;
  if (!isStray) last = x || y ? { control, at, x, y } : null;
  return Boolean(isStray);
}
