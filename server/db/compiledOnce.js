import { hash } from 'node:crypto';
import { PostgresAdapter } from 'kysely';
import { LruMap } from 'toad-cache';

const SHAPES_KEPT = 30;
// With longer lists, one plan for all households would be to read through the whole household.
const MOST_VALUES_PLANNED_ONCE = 8;

function mapLeaves(value, replace) {
  if (typeof value !== 'object') return replace(value);
  if (Array.isArray(value)) return value.map((item) => mapLeaves(item, replace));
  return Object.fromEntries(Object.entries(value).map(([key, item]) => [key, mapLeaves(item, replace)]));
}

function collectLeaves(value, leaves) {
  if (typeof value !== 'object') leaves.push(value);
  else for (const item of Object.values(value)) collectLeaves(item, leaves);
  return leaves;
}

/** PostgreSQL plans a statement on every run unless it has a name, which pg takes in place of its text. */
const named = (query) => ({ ...query, sql: { name: hash('sha1', query.sql), text: query.sql } });

/** Builds the query with a marker in place of each value, to learn which parameter takes which. */
function compile(build, db, values) {
  const places = new Map();
  const markers = mapLeaves(values, () => {
    const marker = `\0${places.size}`;
    places.set(marker, places.size);
    return marker;
  });
  const query = build(db, ...markers).compile();
  const sources = query.parameters.map((parameter) => places.get(parameter));
  const isPlannedOnce =
    db.getExecutor().adapter instanceof PostgresAdapter && sources.length <= MOST_VALUES_PLANNED_ONCE;
  return { query: isPlannedOnce ? named(query) : query, sources };
}

/**
 * Turns `build(db, ...values)` into `(db, ...values) => rows` that writes its SQL only once, since Kysely
 * takes longer to do so than the database takes to answer. Values are strings, numbers, or lists of those
 * or of rows. The SQL may depend on the lengths of the lists, and on nothing else about the values.
 */
export function compiledOnce(build) {
  const byEngine = new WeakMap();
  return async (db, ...values) => {
    const { adapter } = db.getExecutor();
    if (!byEngine.has(adapter)) byEngine.set(adapter, new LruMap(SHAPES_KEPT));
    const byShape = byEngine.get(adapter);
    const shape = String(values.filter(Array.isArray).map((list) => list.length));
    if (!byShape.get(shape)) byShape.set(shape, compile(build, db, values));

    const { query, sources } = byShape.get(shape);
    const leaves = collectLeaves(values, []);
    const parameters = query.parameters.map((fixed, index) => leaves[sources[index]] ?? fixed);
    return (await db.executeQuery({ ...query, parameters })).rows;
  };
}
