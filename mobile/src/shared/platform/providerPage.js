import { openAuthSessionAsync } from 'expo-web-browser';

export const returnAddress = 'householdbudget://signed-in';

/** Shows a provider's sign-in page. Gives `{ url, verifier }` on return, or null if it was closed. */
export async function visitProvider(url, verifier) {
  const result = await openAuthSessionAsync(url, returnAddress);
  return result.type === 'success' ? { url: result.url, verifier } : null;
}

/** A phone never restarts on its way back from a provider. */
export const takeReturn = () => null;
