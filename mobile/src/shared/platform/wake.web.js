/** Calls `listener` when the page is shown again or regains its network. Returns a function to stop. */
export function onWake(listener) {
  const stop = new AbortController();
  const whenVisible = () => document.hidden || listener();
  document.addEventListener('visibilitychange', whenVisible, { signal: stop.signal });
  window.addEventListener('online', () => listener(), { signal: stop.signal });
  return () => stop.abort();
}
