import { bytesToHex, randomBytes } from '@noble/ciphers/utils.js';

/** A 256-bit key, in hex, that is made on first use and never leaves secure storage. */
export async function deviceKey(secrets, name) {
  const existing = await secrets.get(name);
  if (existing) return existing;
  const key = bytesToHex(randomBytes(32));
  await secrets.set(name, key);
  return key;
}
