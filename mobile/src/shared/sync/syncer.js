import { observable } from '../observable.js';
import { createExchange } from './exchange.js';
import { createPusher } from './push.js';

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
      status.set({ ...status.get(), phase, message: error.message });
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
