// What a phone does once its server has been restored from a backup.
import { DECLARATIONS, isNarrower, isOneSided, linksOf } from '@household-budget/entities';
import { v4 as newId } from 'uuid';
import { endpoints } from '../api/endpoints.js';
import { observable } from '../observable.js';
import { dropFormer, dropFormerOnServer, readFormer } from '../storage/former.js';
import { confirmedRecord } from '../storage/records.js';
import { isRefusal } from './push.js';

const TYPES = DECLARATIONS.map(({ type }) => type);

/** After the types that it needs, and after those of its own type that it links to. */
const rankOf = ({ type, record }) =>
  2 * TYPES.indexOf(type) + linksOf(type, record).some((link) => link.type === type);

const nameOf = ({ name, shop, counterparty, amount, currency = '' }) =>
  name ?? shop ?? counterparty ?? `${amount} ${currency}`.trim();

/** Lists of changes that hide again what the person had hidden, and the backup shows. */
async function narrowingsIn(sql, formerRows) {
  const formerById = new Map(formerRows.map((row) => [row.record.id, row]));
  const narrowings = [];
  for (const { type, record } of formerRows.filter((row) => row.record.visibility || row.record.accountId)) {
    const held = await confirmedRecord(sql, record.id);
    if (!held) continue;
    if (isNarrower(record.visibility, held.visibility)) {
      // At the backup's own time only the narrowing is taken, and the rest is offered with all else.
      const narrowed = held.type === 'joint' ? record : { ...held, visibility: record.visibility };
      narrowings.push([{ type, record: narrowed }]);
    } else if (record.accountId !== held.accountId && record.updatedAt > held.updatedAt) {
      const account = formerById.get(record.accountId);
      const isHidden = account && account.record.visibility !== 'shared';
      if (isHidden) narrowings.push([account, { type, record }]);
    }
  }
  return narrowings;
}

const STILL_SHOWN = {
  kind: 'refused',
  message:
    'Since the server was restored, others would see this. Hide its account or list before you try again.',
};

/** Gives a function that holds back a Save which rests on something that the server refused to hide again. */
async function holdingBack(sql) {
  const narrowings = await narrowingsIn(sql, await readFormer(sql));
  const shownIds = new Set(narrowings.map((changes) => changes.at(-1).record.id));
  const isShown = ({ type, record }) => [record, ...linksOf(type, record)].some(({ id }) => shownIds.has(id));
  return (save) => (save.changes.some(isShown) ? { ...save, problem: STILL_SHOWN } : save);
}

/** `lacking` counts this person's records that the backup lacks, until they send or dismiss them. */
export async function createRestoration({ api, connection, outbox, replica, now }) {
  const lacking = observable(0);

  const lackingRows = async (sql) =>
    (await readFormer(sql)).filter(({ type, record }) => type !== 'entry' || !isOneSided(record));
  const count = async (sql) => lacking.set((await lackingRows(sql)).length);

  const saveOf = (changes, verb) => {
    const { record } = changes.at(-1);
    const savedAt = new Date(now()).toISOString();
    const label = `${verb} ${nameOf(record)}`;
    return { id: newId(), householdId: record.householdId, label, savedAt, changes, mayLose: true };
  };

  async function narrow(changes) {
    const save = saveOf(changes, 'Hide');
    try {
      await api.post(endpoints.sync, { householdId: save.householdId, changes });
    } catch (error) {
      if (!isRefusal(error)) throw error;
      const message = `The server was restored from a backup, and others can see this again. ${error.message}`;
      await outbox.add({ ...save, problem: { kind: 'refused', message } });
    }
  }

  const finish = (settle) =>
    connection.use(async (sql) => {
      await settle(sql);
      await replica.note(sql, { formerMemberId: null });
      await count(sql);
    });

  async function compare(sql) {
    await dropFormerOnServer(sql);
    const held = outbox.waiting().map(await holdingBack(sql));
    for (const save of held.filter(({ problem }) => problem)) await outbox.update(save);
    await replica.refresh(sql);
  }

  if (!replica.notes().formerMemberId) await connection.use(count);

  return {
    lacking,
    dismiss: () => finish(dropFormer),

    /** Call after each whole pull. Gives whether another must follow. */
    async reconcile() {
      const { formerMemberId, hasNarrowed } = replica.notes();
      if (!formerMemberId) return false;
      // Someone who is another member now has moved, and nothing was restored.
      const hasMoved = (await connection.use(replica.findMe))?.id !== formerMemberId;
      if (hasMoved || hasNarrowed) await finish(hasMoved ? dropFormer : compare);
      else {
        const narrowings = await connection.use(async (sql) => narrowingsIn(sql, await readFormer(sql)));
        for (const changes of narrowings) await narrow(changes);
        await connection.use((sql) => replica.note(sql, { hasNarrowed: true }));
      }
      return true;
    },

    /** Queues each record as it was written, so that anything written since wins. */
    queueLacking: () =>
      finish(async (sql) => {
        const rows = (await lackingRows(sql)).sort((a, b) => rankOf(a) - rankOf(b));
        const holdBack = await holdingBack(sql);
        for (const row of rows) await outbox.add(holdBack(saveOf([row], 'Send back')));
        await replica.refresh(sql);
        await dropFormer(sql);
      }),
  };
}
