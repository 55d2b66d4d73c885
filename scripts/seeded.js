import { createHash } from 'node:crypto';

/** The same numbers on every run, for the demo and the benchmark. */
export function seeded(seed) {
  let pool = Buffer.alloc(0);
  let refills = 0;
  function next() {
    if (pool.length === 0)
      pool = createHash('shake256', { outputLength: 4096 }).update(`${seed} ${refills++}`).digest();
    const value = pool.readUInt32LE();
    pool = pool.subarray(4);
    return value / 2 ** 32;
  }
  const between = (min, max) => min + Math.floor(next() * (max - min + 1));
  return { between, chance: (share) => next() < share, pick: (list) => list[between(0, list.length - 1)] };
}
