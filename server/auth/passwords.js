import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in how they compose the same accented letter.
const normalized = (password) => password.normalize('NFKC');

export const hashPassword = (password) => hash(normalized(password));

/** Takes as long with no hash as with one, so the time does not tell whether someone has signed up. */
export async function passwordMatches(passwordHash, password) {
  if (passwordHash) return verify(passwordHash, normalized(password));
  await hashPassword(password);
  return false;
}
