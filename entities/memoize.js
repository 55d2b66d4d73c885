/** Remembers results by their arguments, which must be primitives. Intl formatters are slow to build. */
export function memoize(build) {
  const results = new Map();
  return (...args) => {
    const key = args.join('|');
    if (!results.has(key)) results.set(key, build(...args));
    return results.get(key);
  };
}
