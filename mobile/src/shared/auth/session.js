import { createClient, signedIn } from '../api/client.js';
import { endpoints } from '../api/endpoints.js';
import { observable } from '../observable.js';

const SECRET_NAME = 'session';

/**
 * Who is signed in, and to which server. `state` is `{ address, user, isExpired }`. `guest` calls the
 * routes that need no sign-in, and `api` all the others.
 */
export async function openSession({ secrets, defaultAddress, httpConfig }) {
  const saved = JSON.parse(await secrets.get(SECRET_NAME)) ?? {};
  let tokens = saved.tokens ?? null;
  let refreshing = null;
  const state = observable({
    address: saved.address ?? defaultAddress,
    user: saved.user ?? null,
    isExpired: false,
  });
  const guest = createClient(() => state.get().address, httpConfig);

  async function update(changes, newTokens) {
    const next = { ...state.get(), ...changes };
    tokens = newTokens && { accessToken: newTokens.accessToken, refreshToken: newTokens.refreshToken };
    await secrets.set(SECRET_NAME, JSON.stringify({ address: next.address, user: next.user, tokens }));
    state.set(next);
  }

  async function renewTokens() {
    const used = tokens;
    try {
      const renewed = await guest.post(endpoints.refresh, { refreshToken: used.refreshToken });
      if (tokens === used) await update({}, renewed);
    } catch (error) {
      if (error.status === 401 && error.code && tokens === used)
        await update({ user: null, isExpired: true }, null);
      throw error;
    }
  }

  /** Requests that fail together share one refresh. */
  async function refresh(refusedToken) {
    if (!tokens || tokens.accessToken !== refusedToken) return;
    refreshing ??= renewTokens().finally(() => (refreshing = null));
    await refreshing;
  }

  const accessToken = () => tokens?.accessToken;

  return {
    state,
    guest,
    accessToken,
    api: signedIn(guest, { accessToken, refresh }),
    setAddress: (address) => update({ address, user: null }, null),

    /** Takes the reply to a registration, sign-in or recovery. */
    begin: ({ user, ...newTokens }) => update({ user, isExpired: false }, newTokens),

    async end() {
      const { refreshToken } = tokens ?? {};
      await update({ user: null, isExpired: false }, null);
      // Signing out must work offline, where the server cannot be told.
      guest.post(endpoints.logout, { refreshToken }).catch(() => {});
    },
  };
}
