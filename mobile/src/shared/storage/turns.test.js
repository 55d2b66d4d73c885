import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { takeTurns } from './turns.js';

test('reads overlap each other but never a write, in the order asked, whatever fails', async () => {
  const { alone, together } = takeTurns();
  const events = [];
  const work = (name) => async () => {
    events.push(`+${name}`);
    await setImmediate();
    events.push(`-${name}`);
    if ('bW'.includes(name)) throw new Error(name);
    return name;
  };
  const results = await Promise.allSettled([
    together(work('a')),
    together(work('b')),
    alone(work('W')),
    alone(work('X')),
    together(work('c')),
  ]);
  assert.equal(events.join(' '), '+a +b -a -b +W -W +X -X +c -c');
  assert.equal(results.map(({ value }) => value ?? '!').join(''), 'a!!Xc');
});
