import { useState } from 'react';
import { Button, Gradually } from '../../shared/ui/index.js';

const MORE = 50;

/** Draws the first `count` of a long list with `children(item)`, and more on request. */
export function FirstOf({ items, count: first = 30, children }) {
  const [count, setCount] = useState(first);
  const rest = items.length - count;
  return (
    <>
      <Gradually first={7}>{items.slice(0, count).map((item) => children(item))}</Gradually>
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
