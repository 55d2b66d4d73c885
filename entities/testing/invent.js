// Makes up records from their declarations alone, so that a new type joins the random tests by itself.
import { applyChanges, DECLARATIONS, declarationOf, hideableLinksOf, Ledger, RuleError } from '../index.js';

const REPAIRS = 40;

export const WRITABLE_TYPES = DECLARATIONS.filter(({ readOnly }) => !readOnly).map(({ type }) => type);

const INVENTORS = {
  text: (_, { chance }) => `Text ${chance.below(1000)}`,
  choice: ({ choices }, { chance }) => chance.pick(choices),
  wholeNumber: ({ min, max }, { chance }) => chance.pick([min, max]),
  day: (_, { chance }) => chance.pick(['2027-01-31', '2027-03-15', '2028-02-29']),
  currency: (_, { chance }) => chance.pick(['USD', 'USD', 'USD', 'JPY']),
  // So few that splits often add up.
  decimal: (_, { chance }) => chance.pick(['5', '10', '15']),
  link({ type }, { chance, rows }, siblings) {
    const wanted = typeof type === 'function' ? type(siblings) : type;
    return chance.pick(rows.filter((row) => row.type === wanted))?.record.id ?? null;
  },
  list: ({ item }, source, siblings) =>
    Array.from({ length: 1 + source.chance.below(2) }, () => inventValue(item, source, siblings)),
  shape({ kinds }, source) {
    const value = {};
    for (const [key, kind] of Object.entries(kinds)) value[key] = inventValue(kind, source, value);
    return value;
  },
};

const inventValue = (kind, source, siblings) =>
  kind.required || source.chance.percent(50)
    ? INVENTORS[kind.about.is](kind.about, source, siblings)
    : kind.unset;

/** A Ledger over a list of rows. */
const ledgerOver = (rows) =>
  new Ledger({
    byIds: (ids) => rows.filter(({ record }) => ids.includes(record.id)),
    ofType: (wanted) => rows.filter(({ type }) => type === wanted),
    linkingTo: (ids) =>
      rows.filter(({ type, record }) => hideableLinksOf(type, record).some(({ id }) => ids.includes(id))),
  });

async function refusalOf(type, record, { rows, writer }) {
  const change = { type, record: { ...record, updatedAt: '2200-01-01T00:00:00Z' } };
  try {
    await applyChanges(ledgerOver(rows), [change], { writer, now: Infinity });
    return null;
  } catch (error) {
    if (error instanceof RuleError) return error;
    throw error;
  }
}

/**
 * A new record of `type`, or an edit of `base`. `source` is `{ chance, rows, writer }`, where `rows` are
 * what the writer has. A field that the rules refuse is drawn again, so most come out valid, and some
 * not. `steer(record)` gives fields that must be so.
 */
export async function invent(type, source, { base, steer } = {}) {
  const { fields, fieldList } = declarationOf(type);
  const record = { id: base?.id ?? source.chance.id() };
  for (const [field, kind] of fieldList) {
    const isKept = base && (kind.fixed || source.chance.percent(75));
    record[field] = isKept ? base[field] : inventValue(kind, source, record);
  }
  for (let repairs = 0; ; repairs++) {
    Object.assign(record, steer?.(record));
    const field = (await refusalOf(type, record, source))?.field;
    if (!fields[field] || repairs === REPAIRS) return record;
    record[field] = inventValue(fields[field], source, record);
  }
}
