// Postings added up by day, so that a sum over years reads about as many rows however busy the
// household is. Triggers keep the totals in step with `postings`, in the same transaction.

/** The `category_id` of the rows that add up every category. */
export const ALL_CATEGORIES = '*';

const KEY = 'flow, category_id, currency, day, member_id';

/** A posting counts under its own category and under ALL_CATEGORIES. */
const keysOf = (posting) =>
  [`ifnull(${posting}.category_id, 'none')`, `'${ALL_CATEGORIES}'`].map(
    (category) =>
      `${posting}.flow, ${category}, ${posting}.currency, ${posting}.day, ifnull(${posting}.member_id, '')`,
  );

const add = (key) => `
  INSERT INTO day_totals VALUES (${key}, new.minor, 1)
  ON CONFLICT DO UPDATE SET minor = minor + new.minor, parts = parts + 1;`;

const takeAway = (key) => `
  UPDATE day_totals SET minor = minor - old.minor, parts = parts - 1 WHERE (${KEY}) = (${key});
  DELETE FROM day_totals WHERE (${KEY}) = (${key}) AND parts = 0;`;

export const DAY_TOTALS = `
  DROP TABLE IF EXISTS day_totals;
  CREATE TABLE day_totals (
    flow TEXT,
    category_id TEXT, -- 'none' for uncategorised money
    currency TEXT, day TEXT, member_id TEXT, minor INTEGER,
    parts INTEGER, -- how many postings
    PRIMARY KEY (flow, category_id, currency, day DESC, member_id)
  ) WITHOUT ROWID;
  CREATE TRIGGER posting_added AFTER INSERT ON postings BEGIN ${keysOf('new').map(add).join('')} END;
  CREATE TRIGGER posting_removed AFTER DELETE ON postings BEGIN ${keysOf('old').map(takeAway).join('')} END;`;

/** A posting is in its account's currency, so these are all that the totals can be in. */
export const currenciesOf = (accounts) => [...new Set(accounts.map(({ currency }) => currency))];
