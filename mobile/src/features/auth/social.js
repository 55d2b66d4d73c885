import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { endpoints } from '../../shared/api/endpoints.js';
import { createClient } from '../../shared/api/client.js';

export async function listProviders(address) {
  return (await createClient(() => address).get(endpoints.socialProviders)).providers;
}

/** Gives the provider's `url`, and the `verifier` without which the code that comes back is useless. */
export async function startSocialSignIn(session, { address, provider, returnTo }) {
  const verifier = bytesToHex(randomBytes(32));
  const challenge = bytesToHex(sha256(utf8ToBytes(verifier)));
  await session.setAddress(address);
  const { url } = await session.guest.post(endpoints.socialStart, { provider, returnTo, challenge });
  return { url, verifier };
}

export async function finishSocialSignIn(session, { url, verifier }) {
  const [, kind, value] = /[?&](code|error)=([\w-]+)/.exec(url) ?? [];
  if (kind === 'error' && value === 'cancelled') return;
  if (kind !== 'code') throw new Error('The provider did not confirm who you are. Try again.');
  await session.begin(await session.guest.post(endpoints.socialFinish, { code: value, verifier }));
}
