import { endpoints } from '../../shared/api/endpoints.js';
import { readAddress } from './address.js';

const enterThrough =
  (endpoint) =>
  async (session, { address, ...details }) => {
    await session.setAddress(readAddress(address));
    await session.begin(await session.guest.post(endpoint, details));
  };

export const signIn = enterThrough(endpoints.login);

export const signUp = enterThrough(endpoints.register);

export const recover = enterThrough(endpoints.recover);

export async function signOut(session, store) {
  await store.wipe();
  await session.end();
}

export async function changePassword(session, passwords) {
  const { recoveryCode } = await session.api.post(endpoints.password, passwords);
  await session.setRecoveryCode(recoveryCode);
  await session.notePassword();
}

export const deleteSignIn = (session, password) => session.api.delete(endpoints.me, { password });
