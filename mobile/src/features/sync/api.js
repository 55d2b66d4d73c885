/** For work whose result outlasts the banner that says that entries are still missing. */
export function requireWholeHistory(store) {
  if (!store.isComplete()) throw new Error('The history is still arriving. Try again once it is all here.');
}
