import { Children, startTransition, useEffect, useState } from 'react';

/** Turns true once what `isReady` has reached the screen. A deferred value could be drawn before that frame. */
export function useIsPainted(isReady = true) {
  const [isPainted, setPainted] = useState(false);
  useEffect(() => {
    if (!isReady) return undefined;
    const frame = requestAnimationFrame(() => startTransition(() => setPainted(true)));
    return () => {
      cancelAnimationFrame(frame);
      setPainted(false);
    };
  }, [isReady]);
  return isReady && isPainted;
}

/** Shows the `first` children at once, and those that start below the fold a moment later. */
export function Gradually({ first, children }) {
  return Children.toArray(children).slice(0, useIsPainted() ? Infinity : first);
}
