/** Has the browser ask before it reloads or closes the page. Returns a function to stop. */
export function askBeforeUnload() {
  const ask = (event) => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}
