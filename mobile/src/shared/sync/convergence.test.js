// Phones with bad networks and wrong clocks all end equal to a fresh pull, and lose no Save in silence.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { declarationOf, isOpen, isSameContent, RuleError, toMinor } from '@household-budget/entities';
import { chanceOf, seeds } from '../../../../entities/testing/chance.js';
import { invent, WRITABLE_TYPES } from '../../../../entities/testing/invent.js';
import { createFamily, make, startTestServer } from '../../../../server/testing/index.js';
import { asRow } from '../storage/records.js';
import { put, remove, saveWithVisibility } from '../store/changes.js';
import { createDevice } from '../testing/device.js';
import { assertLikeFreshPhone, openPhone } from '../testing/phone.js';

const STEPS = 250;
const DAY = 86_400_000;

const rowsOn = async ({ store }) =>
  (await store.select('SELECT * FROM records WHERE NOT deleted ORDER BY rowid')).map(asRow);

const keyOf = ({ record }) => `${record.id} ${record.updatedAt}`;

/** A phone that notes each Save that it took, what the server said to each change, and what it told its person. */
async function openWatchedPhone(person) {
  const clock = { error: 0 };
  const phone = await openPhone(person, {
    device: createDevice({ now: () => person.server.now() + clock.error }),
  });
  Object.assign(phone, { person, clock, taken: new Map(), told: new Set(), answers: new Map(), pulled: [] });
  phone.network.onReply = ({ method, url, data }, reply) => {
    if (url !== '/sync') return;
    const { results, changes } = JSON.parse(reply.data);
    if (method === 'get') return void phone.pulled.push(...changes);
    JSON.parse(data).changes.forEach((change, index) => {
      if (phone.answers.get(keyOf(change)) !== 'applied')
        phone.answers.set(keyOf(change), results[index].status);
    });
  };
  phone.watch = () =>
    phone.store.outbox.subscribe((saves) => {
      for (const save of saves) {
        if (!phone.taken.has(save.id)) phone.taken.set(save.id, save);
        if (save.problem) phone.told.add(save.id);
      }
    });
  phone.watch();
  return phone;
}

const saysTheSame = ({ id, record, removed }, change) =>
  id === change.record.id &&
  (change.record.deleted ? removed : record && isSameContent(change.type, record, change.record));

function assertNothingLostInSilence({ taken, told, answers, pulled }) {
  const saves = [...taken.values()];
  for (const [index, save] of saves.entries()) {
    for (const change of told.has(save.id) ? [] : save.changes) {
      const answer = answers.get(keyOf(change));
      const isRewritten = saves
        .slice(index + 1)
        .some(({ changes }) => changes[0].record.id === change.record.id);
      const isHarmless =
        answer === 'stale' && (isRewritten || pulled.some((each) => saysTheSame(each, change)));
      assert.ok(answer === 'applied' || isHarmless, `Lost (${answer}): ${JSON.stringify(change)}`);
    }
  }
}

/** Each total that the reader has in full is the sum of the records that they have. */
function assertTotalsAddUp(rows, me) {
  const find = (id) => rows.find(({ record }) => record.id === id)?.record;
  const shares = rows.flatMap(({ type, record }) => declarationOf(type).addsTo(record));
  for (const { type, record } of rows.filter((row) => row.type !== 'account' || isOpen(row.record, me))) {
    const { derivedList, currencyOf } = declarationOf(type);
    for (const [total] of derivedList.filter(([, kind]) => kind.isTotal)) {
      const minor = (amount) => toMinor(amount, currencyOf(record, find));
      const parts = shares.filter(({ id, field }) => id === record.id && field === total);
      assert.equal(
        minor(record[total]),
        parts.reduce((sum, { amount }) => sum + minor(amount), 0),
        `${type} ${total}`,
      );
    }
  }
}

async function liveHistory(t, seed) {
  const chance = chanceOf(seed);
  let time = Date.parse('2027-03-15T12:00:00Z');
  const server = await startTestServer(t, { clock: () => time, rateLimits: false });
  const { owner, admin, member } = await createFamily(server);
  for (const person of [owner, admin, member]) {
    for (const visibility of ['shared', 'private'])
      await person.save('account', make.account(visibility, { id: chance.id() }));
  }
  const madeIds = new Set((await owner.pull()).keys());
  const phones = [];
  for (const person of [owner, admin, member, await member.signIn()])
    phones.push(await openWatchedPhone(person));

  async function write(phone) {
    const { store } = phone;
    const [rows, writer] = [await rowsOn(phone), await store.me()];
    const type = chance.percent(50)
      ? chance.pick(['entry', 'entry', 'account'])
      : chance.pick(WRITABLE_TYPES);
    const base = chance.percent(55)
      ? chance.pick(rows.filter((row) => row.type === type))?.record
      : undefined;
    if (base && chance.percent(25)) return store.save([remove(type, base)], { label: type });
    const record = await invent(type, { chance, rows, writer }, { base });
    madeIds.add(record.id);
    if (record.visibility) return saveWithVisibility(store, type, record, base);
    const photo = type === 'entry' &&
      chance.percent(15) && { entryId: record.id, bytes: make.photo(chance.id()), mimeType: 'image/jpeg' };
    return store.save([put(type, record)], { label: type, photo });
  }

  const steps = [
    [10, write],
    [5, ({ store }) => store.sync()],
    [2, ({ network }) => (network.isOffline = chance.percent(40))],
    [1, ({ network }) => (network.repliesToLose = 1 + chance.below(2))],
    [1, ({ clock }) => (clock.error = chance.pick([0, DAY, -DAY, 400 * DAY]))],
    [1, (phone) => phone.restart().then(phone.watch)],
    [
      1,
      ({ store }) =>
        Promise.all(
          store.outbox
            .get()
            .filter(({ problem }) => problem)
            .slice(-1)
            .map(store.retry),
        ),
    ],
    [
      1,
      () =>
        owner.request('PATCH', `/household/members/${chance.pick([admin, member]).member.id}`, {
          role: chance.pick(['admin', 'admin', 'member', 'member', 'viewer']),
        }),
    ],
  ].flatMap(([count, step]) => Array(count).fill(step));

  for (let step = 0; step < STEPS; step++) {
    time += 2000;
    try {
      await chance.pick(steps)(chance.pick(phones));
    } catch (error) {
      // The person is told of these on the spot.
      const isTold = error instanceof RuleError || error.code || /cannot be reached/.test(error.message);
      if (!isTold) throw error;
    }
  }

  for (const { network } of phones) Object.assign(network, { isOffline: false, repliesToLose: 0 });
  for (const { store } of [...phones, ...phones]) assert.equal((await store.sync()).phase, 'synced');
  for (const phone of phones) {
    assert.deepEqual(phone.store.unsent(), []);
    await assertLikeFreshPhone(phone, phone.person);
    assertTotalsAddUp(await rowsOn(phone), await phone.store.me());
    assertNothingLostInSilence(phone);
  }

  const duplicates = [...(await owner.pull()).keys()].filter((id) => !madeIds.has(id));
  assert.deepEqual(duplicates, []);
  const saves = phones.flatMap(({ taken }) => [...taken.values()]);
  assert.ok(saves.length > STEPS / 10, `Only ${saves.length} Saves were made`);
}

for (const seed of seeds(4)) test(`phones converge: seed ${seed}`, (t) => liveHistory(t, seed));
