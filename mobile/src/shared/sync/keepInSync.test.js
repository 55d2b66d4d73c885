import assert from 'node:assert/strict';
import { test } from 'node:test';
import { make } from '../../../../server/testing/index.js';
import { observable } from '../observable.js';
import { openCouple } from '../testing/household.js';
import { keepInSync } from './keepInSync.js';

/** Resolves after the first sync that leaves `check` true. */
const until = ({ status }, check) =>
  new Promise((resolve) => status.subscribe(async () => (await check()) && resolve()));

test('a Save reaches another phone by itself, also after the server dropped its socket', async (t) => {
  const { alex, sam, cash, secret, alexPhone, samPhone } = await openCouple(t);
  const { store } = samPhone;
  const stops = [alexPhone, samPhone].map((phone) => keepInSync(phone.store, phone.session));
  try {
    const entry = await alexPhone.save('entry', make.expense(cash));
    await until(store, () => store.get(entry.id));

    const moved = until(store, async () => store.isComplete() && !(await store.get(cash.id)));
    await alex.request('DELETE', `/household/members/${sam.member.id}`);
    await moved;
    // The later ones cannot have come with the sync that follows connecting.
    for (const id of [crypto.randomUUID(), crypto.randomUUID(), crypto.randomUUID()]) {
      await Promise.all([until(store, () => store.get(id)), sam.save('entry', make.expense(secret, { id }))]);
    }
  } finally {
    for (const stop of stops) stop();
  }
});

test('without a socket, failures back off to 30 seconds and success polls every 60', async (t) => {
  const { server, samPhone } = await openCouple(t);
  await server.close();
  t.mock.timers.enable({ apis: ['setTimeout'] });
  t.mock.method(Math, 'random', () => 1);
  const store = { status: observable({}), saved: observable(), wasRebuilt: observable(), sync: t.mock.fn() };
  const stop = keepInSync(store, samPhone.session);

  function secondsToNextSync(phase) {
    store.status.set({ phase });
    store.sync.mock.resetCalls();
    let seconds = 0;
    for (; store.sync.mock.callCount() === 0 && seconds < 100; seconds++) t.mock.timers.tick(1000);
    return seconds;
  }
  const phases = [...Array(7).fill('offline'), 'synced', 'failed'];
  assert.deepEqual(phases.map(secondsToNextSync), [1, 2, 4, 8, 16, 30, 30, 60, 1]);
  stop();
  assert.equal(secondsToNextSync('offline'), 100);
});
