import { observable } from '../observable.js';
import { createExchange } from './exchange.js';
import { createPusher } from './push.js';

const OUT_OF_SPACE = 'This device is out of storage. Free some space and sync again.';

// SQLite's words, which Android's AsyncStorage uses too, and then a browser's. A reply is about the server's disk.
const messageOf = ({ message, status }) =>
  !status && /disk is full|quota/i.test(message) ? OUT_OF_SPACE : message;

/**
 * Runs one exchange at a time. `status` is `{ phase, message, received }`, where `phase` is 'syncing',
 * 'synced', 'offline', 'failed' or 'noHousehold', and `received` counts a long download.
 */
export function createSyncer(parts) {
  const status = observable({ phase: 'syncing', message: null, received: 0 });
  const pusher = createPusher(parts);
  let running = null;
  let following = null;

  function onProgress({ changes, more }) {
    if (more)
      status.set({ phase: 'syncing', message: null, received: status.get().received + changes.length });
  }
  const exchange = createExchange({ ...parts, pusher, onProgress });

  async function run() {
    try {
      await exchange();
      status.set({ phase: 'synced', message: null, received: 0 });
    } catch (error) {
      const failure = error.isOffline ? 'offline' : 'failed';
      const phase = error.code === 'no_household' ? 'noHousehold' : failure;
      status.set({ ...status.get(), phase, message: messageOf(error) });
    }
    running = null;
    return status.get();
  }

  /** Resolves with the status after an exchange that began no earlier than this call. Never rejects. */
  function sync() {
    if (!running) return (running = run());
    following ??= running.then(() => {
      following = null;
      return sync();
    });
    return following;
  }

  return { status, sync, unsent: pusher.unsent };
}
