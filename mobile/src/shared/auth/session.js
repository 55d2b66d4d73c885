import { expecting } from '../api/ApiError.js';
import { createClient, signedIn } from '../api/client.js';
import { endpoints } from '../api/endpoints.js';
import { observable } from '../observable.js';

const SECRET_NAME = 'session';

/**
 * Who is signed in, and to which server. `state` is `{ address, user, isExpired, recoveryCode }`.
 * `guest` calls the routes that need no sign-in, and `api` all the others.
 */
export async function openSession({ secrets, defaultAddress, httpConfig }) {
  const { tokens: savedTokens, ...saved } = JSON.parse(await secrets.get(SECRET_NAME)) ?? {};
  let tokens = savedTokens;
  let userId = saved.user?.id;
  let refreshing = null;
  const state = observable({
    address: defaultAddress,
    user: null,
    isExpired: false,
    recoveryCode: null,
    ...saved,
  });
  const guest = createClient(() => state.get().address, httpConfig);

  async function update(changes, newTokens = tokens) {
    const next = { ...state.get(), ...changes };
    tokens = newTokens && { accessToken: newTokens.accessToken, refreshToken: newTokens.refreshToken };
    userId = next.user?.id;
    await secrets.set(SECRET_NAME, JSON.stringify({ ...next, tokens }));
    state.set(next);
  }

  async function renewTokens() {
    const used = tokens;
    try {
      const renewed = await guest.post(endpoints.refresh, { refreshToken: used.refreshToken });
      if (tokens === used) await update({}, expecting('refreshToken', renewed));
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

  async function leave({ isExpired }) {
    const { refreshToken } = tokens ?? {};
    await update({ user: null, recoveryCode: null, isExpired }, null);
    // Signing out must work offline, where the server cannot be told.
    guest.post(endpoints.logout, { refreshToken }).catch(() => {});
  }

  const accessToken = () => tokens?.accessToken;

  /** Work that outlasts its person's sign-in must not go on under the next person's. */
  const accessTokenOf = (id) => () => {
    if (id !== userId) throw new Error('You are signed out. Sign in again.');
    return accessToken();
  };

  return {
    state,
    guest,
    accessToken,
    api: signedIn(guest, { accessToken, refresh }),
    apiOf: (id) => signedIn(guest, { accessToken: accessTokenOf(id), refresh }),
    setAddress: (address) => update({ address, user: null }, null),

    /** Takes the reply to a registration, sign-in or recovery. */
    begin: ({ user, recoveryCode = null, ...newTokens }) =>
      update({ user, recoveryCode, isExpired: false }, newTokens),

    /** A new recovery code stays here until the person says that they have kept it. */
    setRecoveryCode: (recoveryCode) => update({ recoveryCode }),

    /** Setting a first password changes what the app asks for from then on. */
    notePassword: () => update({ user: { ...state.get().user, hasPassword: true } }),

    end: () => leave({ isExpired: false }),

    /** Asks for a fresh sign-in, and keeps what is on the device for it. */
    expire: () => leave({ isExpired: true }),
  };
}
