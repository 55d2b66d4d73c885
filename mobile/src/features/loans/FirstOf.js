import { useState } from 'react';
import { Button, Gradually } from '../../shared/ui/index.js';

const MORE = 50;

/** Draws the first `count` of a long list with `children(item)`, and more on request. About `inView` fit the screen. */
export function FirstOf({ items, count: first = 30, inView = 7, children }) {
  const [count, setCount] = useState(first);
  const rest = items.length - count;
  return (
    <>
      <Gradually first={inView}>{items.slice(0, count).map((item) => children(item))}</Gradually>
      {rest > 0 && (
        <Button
          variant="link"
          label={`Show ${Math.min(rest, MORE)} more`}
          onPress={() => setCount(count + MORE)}
        />
      )}
    </>
  );
}
