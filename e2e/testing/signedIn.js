/** The localStorage item that signs `person` in. */
export function storageOf({ user, accessToken, refreshToken }) {
  return { name: 'secret/session', value: JSON.stringify({ user, tokens: { accessToken, refreshToken } }) };
}
