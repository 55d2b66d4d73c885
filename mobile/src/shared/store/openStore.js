import { connect } from '../storage/connection.js';
import { deviceKey } from '../storage/keys.js';
import { openOutbox } from '../storage/outbox.js';
import { readPhoto } from '../storage/photos.js';
import { openReplica } from '../storage/replica.js';
import { createVault } from '../storage/vault.js';
import { createSyncer } from '../sync/syncer.js';
import { confirmedRecord, createReads } from './reads.js';
import { createWrites } from './writes.js';

/**
 * The signed-in person's data: all that features read and write. It has no React or native import,
 * so tests and benchmarks run it under Node. `device` is `{ secrets, storage, database, now }`.
 */
export async function openStore(device, session) {
  const { api } = session;
  const { id: userId } = session.state.get().user;
  const vault = createVault(device.storage, await deviceKey(device.secrets, 'vault-key'), userId);
  const outbox = await openOutbox(vault);
  const connection = connect(await device.database.open(await deviceKey(device.secrets, 'database-key')));
  await connection.use((sql) => sql.exec(device.database.settings));
  const replica = await openReplica({ connection, outbox, userId });

  const parts = { api, connection, outbox, replica, now: device.now };
  const syncer = createSyncer({
    ...parts,
    confirmedRecord: (id) => connection.use((sql) => confirmedRecord(sql, id)),
    unsentPhoto: (saveId) => connection.use((sql) => readPhoto(sql, saveId)),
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

    close: connection.close,

    /** Removes this person's data from the device, unsent Saves included. */
    async wipe() {
      await connection.close();
      await device.database.remove();
      await vault.clear();
    },
  };
}
