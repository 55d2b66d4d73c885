import { createHash } from 'node:crypto';

/** Random choices that follow from `seed` alone. */
export function chanceOf(seed) {
  let count = 0;
  const bytes = () => createHash('sha256').update(`${seed} ${count++}`).digest();
  const below = (limit) => bytes().readUInt32BE() % limit;
  return {
    below,
    percent: (odds) => below(100) < odds,
    pick: (choices) => choices[below(choices.length || 1)],
    id: () =>
      bytes()
        .toString('hex', 0, 15)
        .replace(/(.{8})(.{4})(.{3})(.{3})(.{12})/, '$1-$2-4$3-8$4-$5'),
  };
}

/** The seeds of a run of random histories. HISTORIES sets how many, and FIRST_SEED where they start. */
export function seeds(usualCount) {
  const first = Number(process.env.FIRST_SEED ?? 1);
  return Array.from({ length: Number(process.env.HISTORIES ?? usualCount) }, (_, index) => first + index);
}
