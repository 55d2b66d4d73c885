// Tables worked out from the records, so that screens ask SQL for sums and pages and never load
// the history. When any `schema` here changes, phones rebuild these tables from their own records.
//
// Entries and postings are kept newest first, the order in which they are listed and downloaded.
// Neither has an index on `id` alone, whose random order would make each write touch pages all over it.
import {
  flowOf,
  foldText,
  hideableLinksOf,
  isInflow,
  postingsOf,
  searchTextOf,
  toMinor,
} from '@household-budget/entities';
import { JSON_LIST } from './connection.js';
import { DAY_TOTALS } from './dayTotals.js';

/** The columns that find an entry and its postings. Join the two tables on these. */
export const ENTRY_KEY = 'flow, day, updated_at, id';

export const keyIn = (table) => `(${ENTRY_KEY.replace(/\w+/g, `${table}.$&`)})`;

export const ALL_FLOWS = `('spent', 'earned', 'inKind')`;

/** The condition that a row is of an entry whose id is in a JSON list. */
export const AMONG_ENTRIES = `(day, updated_at, id) IN (
  SELECT body->>'date', ifnull(body->>'updatedAt', ''), id FROM records WHERE id IN ${JSON_LIST})`;

const NEWEST_FIRST = 'day DESC, updated_at DESC, id DESC';

const keyOf = ({ date, updatedAt, id }) => [date, updatedAt ?? '', id];

const entries = {
  table: 'entries',
  schema: `
    CREATE TABLE entries (
      day TEXT, updated_at TEXT, id TEXT, flow TEXT, kind TEXT, account_id TEXT, to_account_id TEXT, loan_id TEXT,
      member_id TEXT, currency TEXT,
      minor INTEGER, -- below zero when it leaves account_id
      shop_key TEXT, -- folded
      tag_keys TEXT, -- folded, as a JSON list
      search TEXT,
      record INTEGER, -- its rowid in records, which spares a list the index of ids
      PRIMARY KEY (${NEWEST_FIRST})
    ) WITHOUT ROWID;
    CREATE INDEX entries_by_account ON entries (account_id, ${NEWEST_FIRST}, record);
    CREATE INDEX entries_by_target ON entries (to_account_id, ${NEWEST_FIRST}) WHERE to_account_id NOT NULL;
    CREATE INDEX entries_by_shop ON entries (shop_key, ${NEWEST_FIRST}) WHERE shop_key NOT NULL;
    CREATE INDEX loan_advances ON entries (loan_id, member_id, kind) WHERE loan_id NOT NULL AND kind != 'repayment';`,
  lookups: ['(SELECT rowid FROM records WHERE id = value->>2)'],
  ofRecords: AMONG_ENTRIES,
  rowsOf(type, entry) {
    if (type !== 'entry') return [];
    const { kind, accountId, toAccountId, loanId, memberId, currency, shop, tags = [] } = entry;
    const minor = toMinor(entry.amount, currency) * (isInflow(entry) ? 1 : -1);
    const tagKeys = tags.length > 0 ? JSON.stringify(tags.map(foldText)) : null;
    const texts = [shop ? foldText(shop) : null, tagKeys, searchTextOf(entry)];
    const facts = [flowOf(entry), kind, accountId, toAccountId, loanId, memberId, currency, minor];
    return [[...keyOf(entry), ...facts, ...texts]];
  },
};

// Without these SQLite takes a flow to hold ten rows, and reads all of it rather than use an index. Each line
// is the number of rows, then how many share the first column, the first two, and so on. Fixed numbers
// give every phone the same plans.
const POSTINGS_STATISTICS = `
  ANALYZE sqlite_schema;
  INSERT INTO sqlite_stat1 VALUES
    ('postings', 'postings', '100000 50000 40 20 1 1'),
    ('postings', 'postings_by_category', '100000 100 4 2 1 1'),
    ('postings', 'postings_marked_giving', '100 100 4 2 1 1');
  ANALYZE sqlite_schema;`;

const postings = {
  table: 'postings',
  schema: `
    CREATE TABLE postings (
      flow TEXT, -- one of ALL_FLOWS
      day TEXT, updated_at TEXT, id TEXT, -- the entry's
      part INTEGER, account_id TEXT, category_id TEXT, member_id TEXT, currency TEXT,
      minor INTEGER, -- below zero for a refund
      is_giving INTEGER, -- the entry's own flag, whatever its category
      PRIMARY KEY (flow, ${NEWEST_FIRST}, part)
    ) WITHOUT ROWID;
    CREATE INDEX postings_by_category ON postings (category_id, flow, ${NEWEST_FIRST});
    CREATE INDEX postings_marked_giving ON postings (is_giving, flow, ${NEWEST_FIRST}) WHERE is_giving = 1;
    ${POSTINGS_STATISTICS}
    ${DAY_TOTALS}`,
  ofRecords: `flow IN ${ALL_FLOWS} AND ${AMONG_ENTRIES}`,
  rowsOf: (type, entry) =>
    (type === 'entry' ? postingsOf(entry) : []).map(
      ({ flow, accountId, categoryId, memberId, currency, minor, isGiving }, part) =>
        [flow, ...keyOf(entry), part].concat([accountId, categoryId, memberId, currency, minor, isGiving]),
    ),
};

// Links to accounts are left out: nearly every record has one, and `entries` indexes those that matter.
const links = {
  table: 'links',
  keepsDeleted: true,
  schema: `
    CREATE TABLE links (target_id TEXT, id TEXT);
    CREATE INDEX links_by_target ON links (target_id, id);
    CREATE INDEX links_by_source ON links (id);`,
  ofRecords: `id IN ${JSON_LIST}`,
  rowsOf: (type, record) =>
    hideableLinksOf(type, record)
      .filter((link) => link.type !== 'account')
      .map((link) => [link.id, record.id]),
};

/**
 * `lookups` are SQL for the columns after those that `rowsOf` gives, where `value` is that row as JSON.
 * `ofRecords` is the condition that a row comes from a stored record whose id is in a JSON list.
 */
export const INDEXES = [entries, postings, links];
