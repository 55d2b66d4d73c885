/** For a figure that leaves the app, where no banner can say that it is too small. */
export function requireWholeHistory(store) {
  if (!store.isComplete()) throw new Error('The history is still arriving. Try again once it is all here.');
}
