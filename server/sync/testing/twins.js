// Two households that are told the same things. Only in the `busy` one does Sam do anything in private.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { bodyOf, createFamily, make } from '../../testing/index.js';

const NAMES = ['owner', 'admin', 'member', 'viewer'];
export const SECRETIVE = 'member';

const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const renamed = (text, names) => text.replace(UUID, (id) => names.get(id) ?? id);

/** A person who follows their feed, as a phone does. */
async function follower(person) {
  const rows = new Map();
  const socket = await person.listen();
  let cursor;
  async function follow() {
    const pulled = await person.changesSince(cursor);
    ({ cursor } = pulled);
    for (const { type, id, record } of pulled.changes) {
      if (record) rows.set(id, { type, record });
      else rows.delete(id);
    }
    return { changes: pulled.changes, cursor: Buffer.from(cursor, 'base64url').toString() };
  }
  await follow();
  return { person, socket, follow, rows: () => [...rows.values()] };
}

async function openHousehold(server) {
  const family = await createFamily(server);
  const household = {};
  for (const name of NAMES) household[name] = await follower(family[name]);
  return household;
}

/** Everything is spoken of by the ids of the `quiet` household. */
export async function openTwins(server) {
  const [quiet, busy] = await Promise.all([openHousehold(server), openHousehold(server)]);
  const present = new Set(NAMES);
  const observers = () => [...present].filter((name) => name !== SECRETIVE);

  // The ids that the server made up are all that differs at the start.
  const [toBusy, toQuiet] = [new Map(), new Map()];
  const madeUp = (household) => household.owner.rows().flatMap(({ record }) => [record.id, record.userId]);
  const busyIds = madeUp(busy);
  madeUp(quiet).forEach((id, index) => {
    toBusy.set(id, busyIds[index]);
    toQuiet.set(busyIds[index], id);
  });

  const assertSame = (inQuiet, inBusy, what) =>
    assert.deepEqual(
      { what, got: JSON.parse(renamed(JSON.stringify(inBusy), toQuiet)) },
      { what, got: JSON.parse(JSON.stringify(inQuiet)) },
    );

  /** Makes one request in both, and gives the quiet one's reply. */
  async function request(name, method, path, body) {
    const isJson = body && !Buffer.isBuffer(body);
    const busyBody = isJson ? JSON.parse(renamed(JSON.stringify(body), toBusy)) : body;
    const replies = await Promise.all([
      quiet[name].person.request(method, path, body),
      busy[name].person.request(method, renamed(path, toBusy), busyBody),
    ]);
    const [inQuiet, inBusy] = replies.map(({ status, body: reply }) => ({ status, body: reply }));
    assert.ok(inQuiet.status < 500, `${method} ${path} got ${inQuiet.status}`);
    assertSame(inQuiet, inBusy, `${name}: ${method} ${path} ${JSON.stringify(body)}`);
    return inQuiet;
  }

  /** Everyone pulls. The others must get the same changes and the same cursor in both. */
  const comparePulls = () =>
    Promise.all(
      [...present].map(async (name) => {
        const pulls = await Promise.all([quiet[name].follow(), busy[name].follow()]);
        if (name !== SECRETIVE) assertSame(...pulls, `${name}: pull`);
      }),
    );

  /** Events come in order, so once a marker's has come, all before it have. */
  async function compareEvents(name, markerId) {
    const marker = quiet[name].person.change('account', make.account('private', { id: markerId }));
    bodyOf(await request(name, 'POST', '/sync', { changes: [marker] }));
    const heard = [];
    for (const { socket } of [quiet[name], busy[name]]) {
      while (!socket.events.at(-1)?.ids.includes(markerId)) await once(socket, 'household:changed');
      heard.push(socket.events);
    }
    assertSame(...heard, `${name}: socket events`);
  }

  async function compareFreshPulls(name) {
    const pulls = await Promise.all([quiet, busy].map((each) => each[name].person.changesSince(null, 20)));
    assertSame(...pulls.map(({ changes }) => changes), `${name}: pull from the start`);
  }

  return { quiet, busy, present, observers, request, comparePulls, compareEvents, compareFreshPulls };
}
