import { LIMITS } from '@household-budget/entities';
import axios from 'axios';
import { expecting } from '../api/ApiError.js';
import { endpoints } from '../api/endpoints.js';
import { noteDeletions } from '../storage/former.js';
import { cacheSentPhoto, readPhoto } from '../storage/photos.js';
import { isHiddenId, salvage } from './salvage.js';

// A character takes at most three bytes.
const MAX_PUSH_CHARACTERS = Math.floor(LIMITS.bytesPerPush / 4);

const UPLOAD = {
  timeout: 120_000,
  // Gives the path under which the server now has the photo.
  transformResponse: [
    ...axios.defaults.transformResponse,
    (body, headers) => body || headers.get('location'),
  ],
};

const LOST_PHOTO = {
  kind: 'refused',
  message: 'The entry was saved, but its photo is no longer on this phone.',
};

/** Whether sending the same thing again would get the same answer. */
export const isRefusal = ({ status, code }) =>
  status === 413 || (Boolean(code) && [400, 403, 404, 422].includes(status));

/** As many of the first Saves as fit in one request. */
function firstBatch(saves) {
  let [changes, characters] = [0, 0];
  const end = saves.findIndex((save, index) => {
    changes += save.changes.length;
    characters += JSON.stringify(save.changes).length;
    const isFull = changes > LIMITS.changesPerPush || characters > MAX_PUSH_CHARACTERS;
    // A photo goes up before any later Save can delete or hide its entry.
    return index > 0 && (isFull || save.householdId !== saves[0].householdId || saves[index - 1].photo);
  });
  return end < 0 ? saves : saves.slice(0, end);
}

/**
 * Sends waiting Saves. An accepted one stays in the outbox until a pull has brought its result, so
 * `accepted` maps the id of each to the changes in it that came back stale.
 */
export function createPusher({ api, connection, outbox, replica }) {
  const accepted = new Map();
  const unsent = () => outbox.waiting().filter(({ id }) => !accepted.has(id));

  async function sendPhoto(save) {
    const url = endpoints.attachment(save.photo.entryId);
    if (!save.photo.mimeType) return api.delete(url);
    const bytes = await connection.use((sql) => readPhoto(sql, save.id));
    if (!bytes) return replica.setAside({ ...save, changes: [], photo: null }, LOST_PHOTO);
    const headers = { 'Content-Type': save.photo.mimeType };
    const path = await api.put(url, new Uint8Array(bytes).buffer, { ...UPLOAD, headers });
    return path && connection.use((sql) => cacheSentPhoto(sql, save.id, path));
  }

  async function send(saves) {
    const changes = saves.flatMap((save) => save.changes);
    const body = { householdId: saves[0].householdId, since: replica.notes().cursor, changes };
    const { results } = expecting('results', await api.post(endpoints.sync, body));
    const deletions = changes.filter(({ record }, at) => record.deleted && results[at].status === 'applied');
    if (deletions.length > 0) await connection.use((sql) => noteDeletions(sql, deletions));
    let index = 0;
    for (const save of saves) {
      const stale = save.changes.filter(() => results[index++].status === 'stale');
      if (save.photo && !stale.some(({ record }) => record.id === save.photo.entryId)) await sendPhoto(save);
      accepted.set(save.id, stale);
    }
  }

  async function mendOrSetAside(save, error) {
    const changes = salvage(save.changes, error);
    // The pull that follows shows the queue afresh.
    if (changes) return outbox.update({ ...save, changes });
    const message = isHiddenId(error) ? 'This is no longer shared with you.' : error.message;
    return replica.setAside(save, { kind: 'refused', message });
  }

  async function sendOrSetAside(batch) {
    try {
      await send(batch);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      const left = batch.filter(({ id }) => !accepted.has(id));
      const holders = left.filter(({ changes }) => changes.some(({ record }) => record.id === error.id));
      const suspects = holders.length > 0 ? holders : left;
      if (suspects.length === 1) await mendOrSetAside(suspects[0], error);
      else await sendOrSetAside(left.slice(0, Math.ceil(left.length / 2)));
    }
  }

  return {
    accepted,
    unsent,
    async push() {
      try {
        while (unsent().length > 0) await sendOrSetAside(firstBatch(unsent()));
      } catch (error) {
        // The pull that follows brings the new household, and then these Saves are sorted out.
        if (error.code !== 'wrong_household') throw error;
      }
    },
  };
}
