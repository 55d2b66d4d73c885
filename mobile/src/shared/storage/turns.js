/** Work starts in the order asked for. `alone` overlaps nothing, and `together` only its own kind. */
export function takeTurns() {
  let lastAlone = Promise.resolve();
  let everything = lastAlone;
  const ignore = () => {};

  return {
    alone(work) {
      const result = everything.then(work);
      everything = lastAlone = result.then(ignore, ignore);
      return result;
    },
    together(work) {
      const result = lastAlone.then(work);
      everything = Promise.allSettled([everything, result]).then(ignore);
      return result;
    },
  };
}
