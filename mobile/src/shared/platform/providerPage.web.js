// The tab itself goes to the provider: the page's opener policy would cut a pop-up off from it.
const KEY = 'signInVerifier';
// Read before the navigation rewrites it.
const openedAt = window.location.href;

export const returnAddress = `${window.location.origin}/sign-in`;

export async function visitProvider(url, verifier) {
  sessionStorage.setItem(KEY, verifier);
  window.location.assign(url);
  return null;
}

/** `{ url, verifier }`, once, if this page was opened by coming back from a provider. */
export function takeReturn() {
  if (!openedAt.startsWith(`${returnAddress}?`)) return null;
  const verifier = sessionStorage.getItem(KEY);
  sessionStorage.removeItem(KEY);
  return verifier && { url: openedAt, verifier };
}
