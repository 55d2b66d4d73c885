import { Children, startTransition, useEffect, useState } from 'react';

/** Whether a frame has reached the screen since `content` last changed. A deferred value could be drawn before it. */
export function useIsPainted(content = true) {
  const [painted, setPainted] = useState(null);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setPainted(content)));
    return () => cancelAnimationFrame(frame);
  }, [content]);
  return painted === content;
}

/** Shows the `first` children at once, and those that start below the fold a moment later. */
export function Gradually({ first, children }) {
  return Children.toArray(children).slice(0, useIsPainted() ? Infinity : first);
}
