import { observable } from '../observable.js';

const FOLDER = 'save/';

const UNREADABLE = {
  label: 'An unreadable Save',
  changes: [],
  problem: {
    kind: 'unreadable',
    message: 'This phone lost the key to a Save that had not been sent. Enter it again.',
  },
};

/**
 * The write queue: one vault key per Save, in the order made. A Save is
 * `{ id, householdId, label, savedAt, changes, photo?, mayLose?, problem? }`. One with a `problem` is
 * no longer sent, and waits under "Not saved".
 */
export async function openOutbox(vault) {
  const stored = await vault.list(FOLDER);
  const saves = observable(stored.map(([key, save]) => ({ ...(save ?? { ...UNREADABLE, id: key }), key })));
  let count = Number(saves.get().at(-1)?.key.slice(FOLDER.length) ?? 0);

  return {
    saves,
    waiting: () => saves.get().filter(({ problem }) => !problem),

    async add(save) {
      const key = FOLDER + String(++count).padStart(12, '0');
      await vault.set(key, save);
      saves.set([...saves.get(), { ...save, key }]);
    },

    async update(save) {
      await vault.set(save.key, save);
      saves.set(saves.get().map((each) => (each.id === save.id ? save : each)));
    },

    async remove(id) {
      const save = saves.get().find((each) => each.id === id);
      if (!save) return;
      await vault.remove(save.key);
      saves.set(saves.get().filter((each) => each.id !== id));
    },
  };
}
