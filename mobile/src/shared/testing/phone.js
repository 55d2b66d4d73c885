import assert from 'node:assert/strict';
import { AxiosError, getAdapter } from 'axios';
import { openSession } from '../auth/session.js';
import { INDEXES } from '../storage/indexes.js';
import { newId, put } from '../store/changes.js';
import { openStore } from '../store/openStore.js';
import { createDevice } from './device.js';

const http = getAdapter('http');

/** The real network, behind switches: `isOffline`, `latencyMs`, and how many `repliesToLose`.
 * `onReply(request, response)` hears each success, lost or not. */
function switchable(network) {
  return async (config) => {
    if (network.isOffline) throw new AxiosError('Network Error');
    if (network.latencyMs) await new Promise((resolve) => setTimeout(resolve, network.latencyMs));
    const response = await http(config);
    network.onReply?.(config, response);
    if (network.repliesToLose === 0) return response;
    network.repliesToLose -= 1;
    throw new AxiosError('Network Error');
  };
}

/**
 * The app's real session and store for a `person` from the server's test helpers, after a first sync.
 * Nothing syncs by itself: call `phone.store.sync()`.
 */
export async function openPhone(person, { device = createDevice(), sync = true } = {}) {
  const network = { isOffline: false, latencyMs: 0, repliesToLose: 0 };
  const httpConfig = { adapter: switchable(network), proxy: false };
  const openOwnSession = () =>
    openSession({ secrets: device.secrets, defaultAddress: person.server.url, httpConfig });

  const session = await openOwnSession();
  const { user, accessToken, refreshToken } = person;
  await session.begin({ user, accessToken, refreshToken });

  const phone = {
    device,
    network,
    session,
    store: await openStore(device, session),

    /** Saves one record, new or edited, and gives it as the phone now has it. */
    async save(type, fields) {
      const record = { id: newId(), ...fields };
      await phone.store.save([put(type, record)], { label: type });
      return phone.store.get(record.id);
    },

    /** Drops all that was in memory, as when the app is killed and opened again. */
    async restart() {
      await phone.store.close();
      phone.session = await openOwnSession();
      phone.store = await openStore(device, phone.session);
    },
  };
  if (sync) await phone.store.sync();
  return phone;
}

/** The phone's indexes are those of a new phone of `person`. */
export async function assertFreshIndexes({ store }, person) {
  const astray = 'SELECT id FROM entries e WHERE id IS NOT (SELECT id FROM records WHERE rowid = e.record)';
  assert.deepEqual(await store.select(astray), []);

  const fresh = await openPhone(person);
  for (const table of ['confirmed', ...INDEXES.map((index) => index.table)]) {
    const rowsIn = async ({ select }) =>
      (await select(`SELECT * FROM ${table}`)).map(({ record, ...row }) => JSON.stringify(row)).sort();
    assert.deepEqual(await rowsIn(store), await rowsIn(fresh.store), table);
  }
}

/** The phone holds just what the server gives `person`, indexed as on a new phone. */
export async function assertLikeFreshPhone(phone, person) {
  const held = await phone.store.select('SELECT id, body FROM records');
  assert.deepEqual(new Map(held.map(({ id, body }) => [id, JSON.parse(body)])), await person.pull());
  await assertFreshIndexes(phone, person);
}
