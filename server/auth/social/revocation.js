/** The tokens to hand back to providers when this person erases their sign-in. */
export const providerTokensOf = (db, userId) =>
  db
    .selectFrom('identities')
    .select(['issuer', 'refreshToken'])
    .where('userId', '=', userId)
    .where('refreshToken', 'is not', null)
    .execute();

/** Never fails: a person's erasure does not depend on their provider. */
export async function revokeProviderTokens({ settings, log }, tokens) {
  for (const { issuer, refreshToken } of tokens) {
    const provider = settings.providers.find((candidate) => candidate.issuer === issuer);
    try {
      await (await import('./openId.js')).revoke(provider, refreshToken);
    } catch (error) {
      log.warn({ err: error, issuer }, 'social_revoke_failed');
    }
  }
}
