import { observable } from '../observable.js';
import { connect } from '../storage/connection.js';
import { deviceKey } from '../storage/keys.js';
import { openOutbox } from '../storage/outbox.js';
import { confirmedRecord } from '../storage/records.js';
import { openReplica } from '../storage/replica.js';
import { createVault } from '../storage/vault.js';
import { createRestoration } from '../sync/restoration.js';
import { createSyncer } from '../sync/syncer.js';
import { createReads } from './reads.js';
import { createWrites } from './writes.js';

/**
 * The signed-in person's data: all that features read and write. It has no React or native import,
 * so tests and benchmarks run it under Node. `device` is `{ secrets, storage, database, now }`.
 */
export async function openStore(device, session) {
  const { id: userId } = session.state.get().user;
  const api = session.apiOf(userId);
  const vault = createVault(device.storage, await deviceKey(device.secrets, 'vault-key'), userId);
  const outbox = await openOutbox(vault);
  const wasRebuilt = observable(false);
  let replica = null;
  const databaseKey = await deviceKey(device.secrets, 'database-key');
  const connection = await connect(device.database, databaseKey, async (sql) => {
    await replica?.reopen(sql);
    wasRebuilt.set(true);
  });
  replica = await openReplica({ connection, outbox, userId });

  const parts = { api, connection, outbox, replica, now: device.now };
  const restoration = await createRestoration(parts);
  const syncer = createSyncer({
    ...parts,
    restoration,
    confirmedRecord: (id) => connection.use((sql) => confirmedRecord(sql, id)),
  });

  return {
    ...createReads(parts),
    ...createWrites({ ...parts, syncer }),
    api,
    vault,
    changed: replica.changed,
    outbox: outbox.saves,
    status: syncer.status,
    sync: syncer.sync,
    unsent: syncer.unsent,

    /** False while the history is still arriving, when sums over entries would be too small. */
    isComplete: () => Boolean(replica.notes().isComplete),

    /** True once a damaged database has been replaced by an empty one, which the next sync fills. */
    wasRebuilt,

    /** How many of this person's records a restored server lacks, and the two answers to that. */
    lacking: restoration.lacking,
    sendBack: () => restoration.queueLacking().then(syncer.sync),
    dismissLacking: restoration.dismiss,

    close: connection.close,

    /** Removes this person's data from the device, unsent Saves included. */
    async wipe() {
      await connection.close();
      await device.database.remove();
      await vault.clear();
    },
  };
}
