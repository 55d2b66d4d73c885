// Loaded on the first social sign-in, which most servers never see.
import { importPKCS8, SignJWT } from 'jose';
import * as oidc from 'openid-client';

const TIMEOUT_SECONDS = 10;
const DISCOVERY = '/.well-known/openid-configuration';

const discovered = new WeakMap();

const permitsOf = ({ issuer }) => (issuer.startsWith('http:') ? [oidc.allowInsecureRequests] : []);

async function metadataOf(provider) {
  if (!discovered.has(provider)) {
    const url = new URL(provider.issuer.replace(/\/$/, '') + DISCOVERY);
    const options = { timeout: TIMEOUT_SECONDS, execute: permitsOf(provider) };
    const found = await oidc.discovery(url, provider.clientId, undefined, undefined, options);
    discovered.set(provider, found.serverMetadata());
  }
  return discovered.get(provider);
}

const appleSecret = async ({ issuer, clientId, apple }) =>
  new SignJWT({ iss: apple.teamId, sub: clientId, aud: issuer })
    .setProtectedHeader({ alg: 'ES256', kid: apple.keyId })
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(await importPKCS8(apple.privateKey, 'ES256'));

async function configOf(provider, issuer = provider.issuer) {
  const secret = provider.apple ? await appleSecret(provider) : provider.clientSecret;
  // Tokens must name the issuer that the operator set: Apple's document has named another.
  const metadata = { ...(await metadataOf(provider)), issuer };
  const config = new oidc.Configuration(metadata, provider.clientId, secret);
  config.timeout = TIMEOUT_SECONDS;
  for (const apply of [oidc.enableNonRepudiationChecks, ...permitsOf(provider)]) apply(config);
  return config;
}

/** The provider's sign-in page, and the `checks` that its answer must pass. */
export async function authorize(provider, callbackUrl, state) {
  const config = await configOf(provider);
  const checks = { expectedState: state, expectedNonce: oidc.randomNonce() };
  const query = {
    redirect_uri: callbackUrl,
    state,
    nonce: checks.expectedNonce,
    ...(provider.apple
      ? { scope: 'name email', response_mode: 'form_post' }
      : { scope: 'openid email profile' }),
  };
  if (config.serverMetadata().supportsPKCE()) {
    checks.pkceCodeVerifier = oidc.randomPKCECodeVerifier();
    query.code_challenge = await oidc.calculatePKCECodeChallenge(checks.pkceCodeVerifier);
    query.code_challenge_method = 'S256';
  }
  return { url: oidc.buildAuthorizationUrl(config, query).href, checks };
}

/** Apple sends the name outside the token, and only the first time. */
function appleName(user) {
  try {
    return JSON.parse(user).name.firstName;
  } catch {
    return undefined;
  }
}

/**
 * Google's tokens may name its issuer without the scheme. The library expects one spelling and a code works
 * once, so the reply is kept, and put through every check again under the other spelling.
 */
async function redeemWithGoogle(provider, config, url, checks) {
  let reply;
  const fetchTokensOnce = async (address, options) =>
    options.method === 'POST' ? (reply ??= await fetch(address, options)).clone() : fetch(address, options);
  config[oidc.customFetch] = fetchTokensOnce;
  try {
    return await oidc.authorizationCodeGrant(config, url, checks);
  } catch (error) {
    const bareIssuer = new URL(provider.issuer).host;
    if (error.cause?.cause?.claims?.iss !== bareIssuer) throw error;
    const bare = await configOf(provider, bareIssuer);
    bare[oidc.customFetch] = fetchTokensOnce;
    url.searchParams.set('iss', bareIssuer);
    return oidc.authorizationCodeGrant(bare, url, checks);
  }
}

/** Who the provider's `answer` vouches for. Throws unless its token passes every check. */
export async function identify(provider, callbackUrl, answer, checks) {
  const config = await configOf(provider);
  const url = new URL(`${callbackUrl}?${new URLSearchParams(answer)}`);
  const tokens = await (provider.id === 'google'
    ? redeemWithGoogle(provider, config, url, checks)
    : oidc.authorizationCodeGrant(config, url, checks));
  const { sub, ...claims } = tokens.claims();
  // Some providers keep the email out of the token.
  const profile = claims.email ? claims : await oidc.fetchUserInfo(config, tokens.access_token, sub);
  const name = profile.given_name ?? profile.name ?? appleName(answer.user);
  // Only Apple's is kept, since Apple asks for it back when the person erases their sign-in.
  const refreshToken = provider.apple && tokens.refresh_token;
  return { issuer: provider.issuer, subject: sub, email: profile.email, name, refreshToken };
}

export const revoke = async (provider, refreshToken) =>
  oidc.tokenRevocation(await configOf(provider), refreshToken, { token_type_hint: 'refresh_token' });
