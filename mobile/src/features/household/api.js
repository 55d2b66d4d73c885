// Membership changes only online, through routes of its own. Each is followed by a pull.
import { endpoints } from '../../shared/api/endpoints.js';

const thenPull =
  (request) =>
  async (store, ...args) => {
    const reply = await request(store.api, ...args);
    await store.sync();
    return reply;
  };

/** Saves that are still waiting belong to the household that the person is about to leave. */
const afterSending =
  (request) =>
  async (store, ...args) => {
    if (store.unsent().length > 0) await store.flush();
    return thenPull(request)(store, ...args);
  };

export const createHousehold = thenPull((api, fields) => api.post(endpoints.household, fields));

export const editHousehold = thenPull((api, fields) => api.patch(endpoints.household, fields));

export const setRole = thenPull((api, member, role) => api.patch(endpoints.member(member.id), { role }));

export const transferOwnership = thenPull((api, { id }) =>
  api.post(endpoints.transferOwnership, { memberId: id }),
);

export const joinHousehold = afterSending((api, code) => api.post(endpoints.redeemInvite, { code }));

export const removeMember = afterSending((api, member) => api.delete(endpoints.member(member.id)));

export const deleteHousehold = afterSending((api) => api.delete(endpoints.household));

export const createInvite = (store, role) => store.api.post(endpoints.invites, { role });
