// Nothing that a member receives depends on what another does in private. See docs/privacy.md.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { declarationOf, ROLES } from '#entities';
import { chanceOf, seeds } from '../../entities/testing/chance.js';
import { invent, WRITABLE_TYPES } from '../../entities/testing/invent.js';
import { make, startTestServer } from '../testing/index.js';
import { openTwins, SECRETIVE } from './testing/twins.js';

const STEPS = 90;
const START = Date.parse('2027-03-15T12:00:00Z');
const HOUR = 3_600_000;

/**
 * Keeps a record private by the wording of the promise, without asking the code under test: it is marked
 * private, or all that it rests on is secret. Its other links may go to shared records.
 */
function keepingSecret(type, rows, secretIds, chance) {
  const { fields, fieldList } = declarationOf(type);
  const restsOn = ([field, kind]) =>
    kind.isLink &&
    kind.hideable &&
    (kind.required ||
      ['accountId', 'loanId'].includes(field) ||
      (type === 'entry' && field === 'toAccountId'));
  const secretOf = ({ about }) =>
    chance.pick(rows.filter((row) => row.type === about.type && secretIds.has(row.record.id)))?.record.id;
  return (record) => {
    const exposed = fieldList
      .filter(restsOn)
      .filter(([field]) => record[field] && !secretIds.has(record[field]));
    const hidden = exposed.map(([field, kind]) => [field, secretOf(kind) ?? null]);
    return { ...Object.fromEntries(hidden), ...(fields.visibility && { visibility: 'private' }) };
  };
}

// Categories are everyone's.
const PRIVATE_TYPES = WRITABLE_TYPES.filter((type) => type !== 'category');

async function liveHistory(t, seed, written) {
  let time = START;
  const chance = chanceOf(seed);
  const twins = await openTwins(await startTestServer(t, { clock: () => time, rateLimits: false }));
  const { quiet, busy, present, request } = twins;
  const secretIds = new Set();
  const past = { shared: [], secret: [] };

  async function inventChange(type, member, earlier, { isOwn = () => true, steer, isNew } = {}) {
    const rows = member.rows();
    const writer = rows.find(({ record }) => record.id === member.person.member.id).record;
    const base = chance.pick(rows.filter((row) => row.type === type && isOwn(row.record)))?.record;
    const stamp = (record, offset = chance.pick([0, 0, 0, 0, 0, 0, -HOUR, HOUR])) => ({
      ...record,
      updatedAt: new Date(time + offset).toISOString(),
    });
    const action = base && !isNew ? chance.pick(['add', 'add', 'edit', 'edit', 'delete', 'repeat']) : 'add';
    if (action === 'delete') return { type, record: stamp({ id: base.id, deleted: true }) };
    if (action === 'repeat' && earlier.length > 0) {
      // As it was, this is a retry or a stale write. Stamped again, it brings back what was deleted.
      const change = chance.pick(earlier);
      return chance.percent(50) ? change : { ...change, record: stamp(change.record, 0) };
    }
    const was = action === 'edit' ? base : undefined;
    const record = stamp(await invent(type, { chance, rows, writer }, { base: was, steer }));
    const knowing = chance.percent(70) && { visibilityWas: was?.visibility, accountIdWas: was?.accountId };
    return { type, record, ...knowing };
  }

  const isApplied = ({ body }, { record }) => body.results?.[0].status === 'applied' && !record.deleted;

  async function writeInBoth(name, change) {
    past.shared.push(change);
    const reply = await request(name, 'POST', '/sync', { changes: [change] });
    await twins.comparePulls();
    const isSeenByAll = [...present].every((each) =>
      quiet[each].rows().some(({ record }) => record.id === change.record.id),
    );
    if (isApplied(reply, change) && isSeenByAll) written.shared.add(change.type);
  }

  async function writeInSecret(change) {
    past.secret.push(change);
    secretIds.add(change.record.id);
    if (isApplied(await busy[SECRETIVE].person.push([change]), change)) written.secret.add(change.type);
    await twins.comparePulls();
  }

  const inventShared = (name, type, options) => inventChange(type, quiet[name], past.shared, options);

  const inventSecret = (type, isNew) =>
    inventChange(type, busy[SECRETIVE], past.secret, {
      isNew,
      isOwn: ({ id }) => secretIds.has(id),
      steer: keepingSecret(type, busy[SECRETIVE].rows(), secretIds, chance),
    });

  const someone = () => chance.pick([...present]);
  const memberPath = (name) => `/household/members/${quiet[name].person.member.id}`;
  const entryIds = (changes) => changes.filter(({ type }) => type === 'entry').map(({ record }) => record.id);
  const photoRequest = (changes) => {
    const method = chance.pick(['PUT', 'PUT', 'GET', 'DELETE']);
    const bytes = method === 'PUT' ? make.photo(chance.id()) : undefined;
    return [method, `/attachments/${chance.pick(entryIds(changes))}`, bytes];
  };
  const anyType = (types) => (chance.percent(30) ? 'entry' : chance.pick(types));

  const steps = {
    async shared(name = someone()) {
      await writeInBoth(name, await inventShared(name, anyType(WRITABLE_TYPES)));
    },
    async secret() {
      if (present.has(SECRETIVE)) await writeInSecret(await inventSecret(anyType(PRIVATE_TYPES)));
    },
    /** Someone who has learnt a secret record's id links to it. */
    async guess(name = chance.pick(twins.observers())) {
      const rows = () => [...quiet[name].rows().filter(({ type }) => type === 'member'), ...past.secret];
      const change = await inventChange(anyType(PRIVATE_TYPES), { ...quiet[name], rows }, [], {
        isNew: true,
      });
      await request(name, 'POST', '/sync', { changes: [change] });
      await request(name, ...photoRequest(past.secret));
    },
    photo: () => request(someone(), ...photoRequest(past.shared)),
    secretPhoto: () => busy[SECRETIVE].person.request(...photoRequest(past.secret)),
    role: () => request(someone(), 'PATCH', memberPath(someone()), { role: chance.pick(ROLES) }),
  };
  const mix = { shared: 9, secret: 7, guess: 1, photo: 1, secretPhoto: 1, role: 1 };
  const deck = Object.entries(mix).flatMap(([step, count]) => Array(count).fill(steps[step]));

  async function part(name) {
    if (name !== SECRETIVE) await twins.compareEvents(name, chance.id());
    await request(chance.pick([name, 'owner']), 'DELETE', memberPath(name));
    present.delete(name);
  }

  // One of each type first, both ways, so that the rest of the history has something to work on.
  const card = (visibility) =>
    quiet.owner.person.change('account', make.account(visibility, { id: chance.id(), type: 'card' }));
  await writeInBoth('owner', card('shared'));
  await writeInSecret(card('private'));
  for (const type of WRITABLE_TYPES) {
    const steer = () => declarationOf(type).fields.visibility && { visibility: 'shared' };
    await writeInBoth('owner', await inventShared('owner', type, { isNew: true, steer }));
    if (PRIVATE_TYPES.includes(type)) await writeInSecret(await inventSecret(type, true));
  }

  for (let step = 0; step < STEPS; step++) {
    time += 1000;
    if (step === STEPS - 20) await part(chance.pick(['admin', 'viewer']));
    else if (step === STEPS - 10) await part(SECRETIVE);
    else await chance.pick(deck)();
    await twins.comparePulls();
  }
  for (const name of twins.observers()) {
    await twins.compareEvents(name, chance.id());
    await twins.compareFreshPulls(name);
  }
}

test('the others get the same replies, cursors and events with and without private activity', async (t) => {
  const written = { shared: new Set(), secret: new Set() };
  for (const seed of seeds(3)) await t.test(`seed ${seed}`, (run) => liveHistory(run, seed, written));

  assert.deepEqual([...written.shared].sort(), [...WRITABLE_TYPES].sort());
  assert.deepEqual([...written.secret].sort(), [...PRIVATE_TYPES].sort());
});
