import { Children, useDeferredValue } from 'react';

/** Shows the `first` children at once, and those that start below the fold a moment later. */
export function Gradually({ first, children }) {
  return Children.toArray(children).slice(0, useDeferredValue(Infinity, first));
}
