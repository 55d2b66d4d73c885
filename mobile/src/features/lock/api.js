import { endpoints } from '../../shared/api/endpoints.js';

/** Throws unless the server accepts `password` for whoever is signed in. */
export async function checkPassword(session, password) {
  const { email } = session.state.get().user;
  const { refreshToken } = await session.guest.post(endpoints.login, { email, password });
  await session.guest.post(endpoints.logout, { refreshToken });
}
