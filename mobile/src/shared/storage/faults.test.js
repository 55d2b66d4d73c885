import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { temporaryFolder } from '../../../../server/testing/command.js';
import { limitFiles, NEEDS_FILE_LIMITS } from '../../../../server/testing/disk.js';
import { assertHas, make } from '../../../../server/testing/index.js';
import { newId, put } from '../store/changes.js';
import { createDevice, withFaults } from '../testing/device.js';
import { openCouple, problemsOn } from '../testing/household.js';
import { assertLikeFreshPhone } from '../testing/phone.js';

const holds = async ({ store }, records) => (await store.getMany(records.map(({ id }) => id))).length;

function tempFile(t) {
  const folder = mkdtempSync(join(tmpdir(), 'phone-'));
  t.after(() => rmSync(folder, { recursive: true }));
  return join(folder, 'household.db');
}

/** Runs `attempt(arm)` with the fault at its first write, then its second, and so on until it meets none. */
async function atEveryStep(faults, attempt) {
  let step = 0;
  do await attempt(() => faults.failAfter(step++));
  while (faults.hasStruck);
  assert.ok(step > 5);
}

for (const fault of ['killed', 'full']) {
  const openFaulty = async (t) => {
    const device = withFaults(createDevice({ file: tempFile(t) }), fault);
    const couple = await openCouple(t, { device });
    async function recover() {
      device.faults.end();
      if (fault === 'killed') await couple.samPhone.restart();
    }
    return { ...couple, faults: device.faults, recover };
  };

  test(`${fault} at every step of a Save: it is whole or absent, and kept if acknowledged`, async (t) => {
    const { sam, cash, samPhone, faults, recover } = await openFaulty(t);
    await atEveryStep(faults, async (arm) => {
      const entries = [make.income, make.expense].map((build) => build(cash, { id: newId() }));
      const photo = { entryId: entries[0].id, bytes: make.photo(), mimeType: 'image/jpeg' };
      arm();
      const saving = samPhone.store.save(
        entries.map((entry) => put('entry', entry)),
        { label: 'Both', photo },
      );
      const error = await saving.then(
        () => null,
        (thrown) => thrown,
      );
      await recover();

      const shown = await holds(samPhone, entries);
      if (fault === 'full' && error) assert.match(error.message, /Free some space/);
      assert.ok(error ? shown === 0 : shown === 2, `${shown} shown after ${error}`);
      await samPhone.store.sync();
      assert.equal(await holds(samPhone, entries), shown);
      assert.deepEqual(problemsOn(samPhone), []);
    });
    await assertLikeFreshPhone(samPhone, sam);
  });

  test(`${fault} at every step of a sync: nothing is lost or doubled`, async (t) => {
    const { alex, sam, cash, samPhone, faults, recover } = await openFaulty(t);
    let balance = 100;
    await atEveryStep(faults, async (arm) => {
      await alex.save('entry', make.income(cash));
      await samPhone.save('entry', make.income(cash));
      arm();
      const { message } = await samPhone.store.sync();
      if (fault === 'full' && message) assert.match(message, /Free some space/);
      await recover();
      await samPhone.store.sync();
      assertHas(await samPhone.store.get(cash.id), { balance: `${(balance += 20)}.00` });
      assert.deepEqual(problemsOn(samPhone), []);
    });
    await assertLikeFreshPhone(samPhone, sam);
  });
}

test(
  "when the server's disk is full, a Save waits with the reason and then goes",
  NEEDS_FILE_LIMITS,
  async (t) => {
    const { sam, cash, samPhone } = await openCouple(t, {
      dataDir: temporaryFolder(),
      logStream: { write() {} },
    });
    const entry = await samPhone.save('entry', make.expense(cash));
    const makeRoom = limitFiles(process.pid, 1);
    const { message } = await samPhone.store.sync().finally(makeRoom);
    assert.match(message, /server's disk is full/);
    await samPhone.store.sync();
    assert.ok(await sam.view(entry));
  },
);

const overwrite = (file, from) => writeFileSync(file, readFileSync(file).fill(7, from));

const DAMAGES = {
  'its header is damaged': ({ file }) => overwrite(file, 0),
  'its later pages are damaged': ({ file }) => overwrite(file, 3 * 4096),
  'its key is gone': ({ device }) => device.secrets.remove('database-key'),
};

for (const [name, damage] of Object.entries(DAMAGES)) {
  test(`the database is rebuilt, with the queue kept, when ${name}`, async (t) => {
    const file = tempFile(t);
    const device = createDevice({ file });
    const { sam, cash, samPhone } = await openCouple(t, { device });
    const entry = await samPhone.save('entry', make.expense(cash));
    await samPhone.store.close();
    await damage({ file, device });

    await samPhone.restart();
    await samPhone.store.me();
    assert.ok(samPhone.store.wasRebuilt.get());
    await samPhone.store.sync();
    assert.ok(await sam.view(entry));
    await assertLikeFreshPhone(samPhone, sam);
  });
}

test('a secure store that throws wipes nothing', async (t) => {
  const { cash, samPhone } = await openCouple(t);
  const entry = await samPhone.save('entry', make.expense(cash));
  const { secrets } = samPhone.device;
  const { get } = secrets;
  for (const locked of ['session', 'vault-key', 'database-key']) {
    secrets.get = (name) => (name === locked ? Promise.reject(new Error('Locked')) : get(name));
    await assert.rejects(samPhone.restart(), /Locked/);
  }
  secrets.get = get;
  await samPhone.restart();
  assert.deepEqual([await holds(samPhone, [entry]), samPhone.store.unsent().length], [1, 1]);
  assert.equal(samPhone.store.wasRebuilt.get(), false);
});

test('a Save whose key is gone is reported, and no longer shown', async (t) => {
  const { cash, samPhone } = await openCouple(t);
  const entry = await samPhone.save('entry', make.expense(cash));
  await samPhone.device.secrets.remove('vault-key');
  await samPhone.restart();
  assert.deepEqual([problemsOn(samPhone), await holds(samPhone, [entry])], [['unreadable'], 0]);
});
