// Codes that people read and type: invites and recovery codes.
import { createHash, randomInt } from 'node:crypto';

// No 0, 1, I, L or O, which look alike.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export const randomCode = (length) =>
  Array.from({ length }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');

/** About 99 random bits, so a fast hash protects it as well as a slow one would. */
export const newRecoveryCode = () => Array.from({ length: 5 }, () => randomCode(4)).join('-');

export function hashCode(typed) {
  const code = typed
    .normalize('NFKC')
    .replace(/[\s\p{Pd}\p{Cf}]/gu, '')
    .toUpperCase();
  return createHash('sha256').update(code).digest('hex');
}
