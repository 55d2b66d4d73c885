// Someone who was alone in a household brings all of it along, and publishes none of it.
import { LIMITS } from '../limits.js';
import { DECLARATIONS } from '../records/types.js';
import { foldText } from '../text/index.js';
import { adopt } from './adopt.js';

const BROUGHT_TYPES = DECLARATIONS.filter(({ type, readOnly }) => !readOnly && type !== 'category');
const SPENDING_TYPES = ['entry', 'plannedPayment'];

async function categoriesOf(ledger) {
  const records = (await ledger.ofType('category')).map(({ record }) => record);
  return records.map((each) => ({
    ...each,
    isGiving: each.isGiving || ledger.find(each.parentId)?.isGiving,
  }));
}

/** A giving category matches only another, or the gifts in it would stop counting. */
function bestMatch(category, candidates) {
  const misfit = ({ kind, archived }) => 2 * (kind !== category.kind) + archived;
  return candidates
    .filter(
      ({ name, isGiving }) => foldText(name) === foldText(category.name) && (isGiving || !category.isGiving),
    )
    .sort((a, b) => misfit(a) - misfit(b))[0];
}

/** For each old category: its `name`, the id of its `match`, and the id that its spending `goesTo`. */
async function matchCategories(own, joined) {
  const candidates = await categoriesOf(joined);
  const giving =
    bestMatch({ name: 'Giving', kind: 'expense', isGiving: true }, candidates) ??
    candidates.find(({ isGiving }) => isGiving);
  const matches = (await categoriesOf(own)).map((category) => {
    const match = bestMatch(category, candidates)?.id;
    const goesTo = match ?? (category.isGiving ? giving?.id : null);
    return [category.id, { name: category.name, match, goesTo }];
  });
  return new Map(matches);
}

/** Names that find no room among the tags go at the end of the notes. */
function withCategoriesAsTags(entry, categories) {
  const tags = [...entry.tags];
  for (const { categoryId } of entry.splits) {
    const { name, match } = categories.get(categoryId) ?? {};
    if (name && !match && !tags.some((tag) => foldText(tag) === foldText(name))) tags.push(name);
  }
  const overflow = tags.splice(LIMITS.tags).join(', ');
  if (!overflow) return { ...entry, tags };
  const notes = entry.notes ? `${entry.notes}\n${overflow}` : overflow;
  return { ...entry, tags, notes: [...notes].slice(0, LIMITS.noteLength).join('') };
}

function unpublished({ type, record }, categories) {
  if (type === 'entry') return withCategoriesAsTags(record, categories);
  if (!record.visibility) return record;
  return { ...record, visibility: 'private', ...(record.type === 'joint' && { type: 'bank' }) };
}

/**
 * The rows that the member `from` brings from the ledger `own` to `joined`, where they are `to`. Each
 * keeps its id unless that is in use there, as when they come back to the other half of a cut bridge.
 * `formerIds` maps each row's id to the one that it had.
 */
export async function rowsBroughtBy(own, joined, { from, to, newId }) {
  let rows = [];
  for (const { type } of BROUGHT_TYPES) rows = rows.concat(await own.ofType(type));
  const oldIds = rows.map(({ record }) => record.id);
  await joined.load(oldIds);
  const isFree = (id) => !joined.row(id) || joined.row(id).departed;
  const newIds = new Map(oldIds.map((id) => [id, isFree(id) ? id : newId()]));
  const categories = await matchCategories(own, joined);

  const bring = (row) => {
    const choice = SPENDING_TYPES.includes(row.type) ? 'goesTo' : 'match';
    const idOf = (id) => newIds.get(id) ?? categories.get(id)?.[choice] ?? null;
    return adopt({ type: row.type, record: unpublished(row, categories) }, { from, to, idOf });
  };
  return { rows: rows.map(bring), formerIds: new Map([...newIds].map(([was, is]) => [is, was])) };
}
