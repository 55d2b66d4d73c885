// Tables worked out from the records, so that screens ask SQL for sums and pages and never load
// the history. When any `schema` here changes, phones rebuild these tables from their own records.
import {
  foldText,
  hideableLinksOf,
  isInflow,
  postingsOf,
  searchTextOf,
  toMinor,
} from '@household-budget/entities';
import { DAY_TOTALS } from './dayTotals.js';

const shopKeyOf = ({ shop }) => (shop ? foldText(shop) : null);

const entries = {
  table: 'entries',
  schema: `
    CREATE TABLE entries (
      id TEXT PRIMARY KEY, day TEXT, updated_at TEXT, kind TEXT, account_id TEXT, to_account_id TEXT,
      member_id TEXT, currency TEXT,
      minor INTEGER, -- below zero when it leaves account_id
      shop_key TEXT, -- folded
      tag_keys TEXT, -- folded, as a JSON list
      search TEXT
    );
    CREATE INDEX entries_by_day ON entries (day, updated_at, id);
    CREATE INDEX entries_by_account ON entries (account_id, day, updated_at, id);
    CREATE INDEX entries_by_target ON entries (to_account_id, day, updated_at, id) WHERE to_account_id NOT NULL;
    CREATE INDEX entries_by_shop ON entries (shop_key, day) WHERE shop_key NOT NULL;`,
  rowsOf(type, entry) {
    if (type !== 'entry') return [];
    const { id, date, updatedAt = '', kind, accountId, toAccountId, memberId, currency, tags = [] } = entry;
    const minor = toMinor(entry.amount, currency) * (isInflow(entry) ? 1 : -1);
    const tagKeys = tags.length > 0 ? JSON.stringify(tags.map(foldText)) : null;
    const texts = [shopKeyOf(entry), tagKeys, searchTextOf(entry)];
    return [[id, date, updatedAt, kind, accountId, toAccountId, memberId, currency, minor, ...texts]];
  },
};

const postings = {
  table: 'postings',
  schema: `
    CREATE TABLE postings (
      flow TEXT, -- 'spent', 'earned' or 'inKind'
      day TEXT,
      id TEXT, -- the entry's
      part INTEGER, account_id TEXT, category_id TEXT, member_id TEXT, currency TEXT,
      minor INTEGER, -- below zero for a refund
      is_giving INTEGER, -- the entry's own flag, whatever its category
      PRIMARY KEY (flow, day, id, part)
    ) WITHOUT ROWID;
    CREATE INDEX postings_by_entry ON postings (id);
    ${DAY_TOTALS}`,
  rowsOf: (type, entry) =>
    (type === 'entry' ? postingsOf(entry) : []).map(
      ({ flow, date, accountId, categoryId, memberId, currency, minor, isGiving }, part) =>
        [flow, date, entry.id, part].concat([accountId, categoryId, memberId, currency, minor, isGiving]),
    ),
};

// Links to accounts are left out: nearly every record has one, and `entries` indexes those that matter.
const links = {
  table: 'links',
  keepsDeleted: true,
  schema: `
    CREATE TABLE links (target_id TEXT, id TEXT);
    CREATE INDEX links_by_target ON links (target_id);
    CREATE INDEX links_by_source ON links (id);`,
  rowsOf: (type, record) =>
    hideableLinksOf(type, record)
      .filter((link) => link.type !== 'account')
      .map((link) => [link.id, record.id]),
};

/** Each has an indexed `id` column that names the record which its rows come from. */
export const INDEXES = [entries, postings, links];
