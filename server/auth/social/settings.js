const WELL_KNOWN = {
  google: { name: 'Google', issuer: 'https://accounts.google.com' },
  apple: { name: 'Apple', issuer: 'https://appleid.apple.com' },
};
const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

function checkAddress(name, text) {
  const url = URL.canParse(text) ? new URL(text) : {};
  if (url.protocol === 'https:' || (url.protocol === 'http:' && LOOPBACK.includes(url.hostname))) return text;
  throw new Error(`${name} must be an https address for social sign-in, not "${text}".`);
}

function providerFrom(env, id) {
  if (!/^[a-z0-9]+$/.test(id))
    throw new Error(`OIDC_PROVIDERS takes names of letters and digits, not "${id}".`);
  const nameOf = (setting) => `OIDC_${id.toUpperCase()}_${setting}`;
  function read(setting, fallback) {
    const value = env[nameOf(setting)]?.trim() || fallback;
    if (!value) throw new Error(`${nameOf(setting)} must be set, since OIDC_PROVIDERS names "${id}".`);
    return value;
  }
  const provider = {
    id,
    name: read('NAME', WELL_KNOWN[id]?.name ?? id),
    issuer: checkAddress(nameOf('ISSUER'), read('ISSUER', WELL_KNOWN[id]?.issuer)),
    clientId: read('CLIENT_ID'),
  };
  if (id !== 'apple') return { ...provider, clientSecret: read('CLIENT_SECRET') };
  const privateKey = read('PRIVATE_KEY').replaceAll('\\n', '\n');
  return { ...provider, apple: { teamId: read('TEAM_ID'), keyId: read('KEY_ID'), privateKey } };
}

/** `providers`, and the `publicUrl` that they send people back to. */
export function socialSettingsFrom(env) {
  const ids = env.OIDC_PROVIDERS?.toLowerCase().match(/[^\s,]+/g) ?? [];
  if (ids.length === 0) return { providers: [], publicUrl: null };
  return {
    providers: ids.map((id) => providerFrom(env, id)),
    publicUrl: checkAddress('PUBLIC_URL', env.PUBLIC_URL?.trim() ?? '').replace(/\/+$/, ''),
  };
}
