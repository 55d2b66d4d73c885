import { LIMITS } from '#entities';

const LONGEST_PASSWORD = 1024;
const LONGEST_TOKEN = 2048;

export const email = {
  type: 'string',
  title: 'The email',
  description: 'an address such as name@example.com',
  maxLength: 254,
  pattern: '^\\s*[^@\\s\\p{C}]+@[^@\\s\\p{C}]+\\s*$',
};

export const newPassword = {
  type: 'string',
  title: 'The password',
  description: `at least ${LIMITS.passwordLength} characters long, and at most ${LONGEST_PASSWORD}`,
  minLength: LIMITS.passwordLength,
  maxLength: LONGEST_PASSWORD,
};

/** Something that is only ever compared, so any wrong one is simply wrong. */
export const secret = (title) => ({
  type: 'string',
  title,
  description: `given as text of at most ${LONGEST_TOKEN} characters`,
  maxLength: LONGEST_TOKEN,
});
