import { setImmediate } from 'node:timers/promises';
import { CompiledQuery } from 'kysely';

const [MARK, UNDO, RELEASE] = ['savepoint task', 'rollback to task', 'release task'].map((text) =>
  CompiledQuery.raw(text),
);

/** Gives a function that returns the task's result, or throws its error. A task that throws changes nothing. */
async function attempt(trx, task) {
  await trx.executeQuery(MARK);
  const outcome = await task(trx).then(
    (result) => () => result,
    async (error) => {
      // On a full disk SQLite has rolled everything back by itself, so the whole group fails.
      await trx.executeQuery(UNDO).catch(() => Promise.reject(error));
      return () => Promise.reject(error);
    },
  );
  await trx.executeQuery(RELEASE);
  return outcome;
}

/**
 * Gives `transact(task)`, which acts as `db.transaction().execute(task)`. SQLite has one writer and it waits
 * for the disk, so tasks that arrive together share one commit. None is answered before that commit.
 */
export function groupCommits(db) {
  let gathering = null;

  async function commit(tasks) {
    await setImmediate();
    gathering = null;
    return db.transaction().execute(async (trx) => {
      const outcomes = [];
      for (const task of tasks) outcomes.push(await attempt(trx, task));
      return outcomes;
    });
  }

  return async (task) => {
    if (!gathering) {
      const tasks = [];
      gathering = { tasks, committed: commit(tasks) };
    }
    const place = gathering.tasks.push(task) - 1;
    return (await gathering.committed)[place]();
  };
}
