import { Platform } from 'react-native';

export const SecurityLevel = { NONE: 0, SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 };

/** A phone with only a PIN. Each prompt waits in `prompts` until a test calls it with the result. */
export const phone = { level: SecurityLevel.SECRET, prompts: [] };

export const getEnrolledLevelAsync = async () => phone.level;

export async function authenticateAsync({ promptMessage }) {
  if (promptMessage === '') throw new Error('`options.promptMessage` must be a non-empty string.');
  if (phone.level !== SecurityLevel.NONE) return new Promise((resolve) => phone.prompts.push(resolve));
  return { success: false, error: Platform.OS === 'ios' ? 'passcode_not_set' : 'not_enrolled' };
}
