import { foldText } from '@household-budget/entities';
import { ENTRY_KEY } from '../../shared/storage/indexes.js';

// Habits come from the latest entries only: they stay current, and cost the same after ten years.
const RECENT = 'SELECT * FROM entries ORDER BY day DESC LIMIT 1000';

async function byUse(store, sql, params) {
  return (await store.select(sql, params)).map(({ value }) => value);
}

const shopsOf = (store, kind) =>
  byUse(
    store,
    `SELECT body->>'shop' AS value FROM (
       SELECT id, count(*) AS uses, max(day) FROM (${RECENT}) WHERE shop_key NOT NULL AND kind = ? GROUP BY shop_key
     ) JOIN records USING (id) ORDER BY uses DESC`,
    [kind],
  );

const accountsOf = (store, me, kind) =>
  byUse(
    store,
    `SELECT account_id AS value FROM (${RECENT}) WHERE member_id = ? AND kind = ?
     GROUP BY account_id ORDER BY max(day || updated_at) DESC`,
    [me.id, kind],
  );

/** Shops, payers, tags and category ids by how often they are used, and the reader's accounts by how lately. */
export async function loadHabits(store) {
  const me = await store.me();
  const [shops, payers, tags, categoryIds, accountIds, incomeAccountIds] = await Promise.all([
    shopsOf(store, 'expense'),
    shopsOf(store, 'income'),
    byUse(
      store,
      `SELECT tag.value FROM (${RECENT}) e JOIN records USING (id), json_each(body, '$.tags') tag
       WHERE tag_keys NOT NULL GROUP BY lower(tag.value) ORDER BY count(*) DESC`,
    ),
    byUse(
      store,
      `SELECT category_id AS value FROM (${RECENT}) e CROSS JOIN postings p USING (${ENTRY_KEY})
       GROUP BY category_id ORDER BY count(*) DESC`,
    ),
    accountsOf(store, me, 'expense'),
    accountsOf(store, me, 'income'),
  ]);
  return { shops, payers, tags, categoryIds, accountIds, incomeAccountIds };
}

function commonest(values) {
  const counts = new Map();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts].sort((a, b) => b[1] - a[1])[0]?.[0];
}

/** The category and account most used at a shop lately. The account is the reader's own habit. */
export async function usualAt(store, shop, kind) {
  const me = await store.me();
  const rows = await store.select(
    `SELECT e.account_id, e.member_id, p.category_id
     FROM (SELECT * FROM entries WHERE shop_key = ? AND kind = ? ORDER BY day DESC LIMIT 20) e
     CROSS JOIN postings p USING (${ENTRY_KEY}) ORDER BY e.day DESC, e.updated_at DESC`,
    [foldText(shop), kind],
  );
  return {
    categoryId: commonest(rows.map((row) => row.category_id).filter(Boolean)),
    accountId: commonest(rows.filter((row) => row.member_id === me.id).map((row) => row.account_id)),
  };
}
