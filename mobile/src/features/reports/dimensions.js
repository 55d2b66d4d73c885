// What a report can be broken down by. `key` is the SQL to group on, and `describe` names a group
// and says how to narrow the report's filter to it.
import { ENTRY_KEY } from '../../shared/storage/indexes.js';
import { accountIcon, accountLabel } from '../accounts/labels.js';
import { categoryIcon, categoryLabel } from '../categories/labels.js';
import { NO_CATEGORY } from '../entries/filter.js';
import { memberName } from '../household/labels.js';

/** Children are added to their parent, until a filter on categories asks for the detail. */
function describeCategory({ key }, { categories, find }, filter) {
  const own = find(key);
  if (!own)
    return { id: NO_CATEGORY, title: 'No category', icon: '🧾', narrowing: { categoryIds: [NO_CATEGORY] } };
  const isDetailed = filter.categoryIds?.length > 0;
  const category = (!isDetailed && find(own.parentId)) || own;
  const children = isDetailed ? categories.filter(({ parentId }) => parentId === category.id) : [];
  return {
    id: category.id,
    title: categoryLabel(category, find),
    icon: categoryIcon(category, find),
    narrowing: {
      categoryIds: [category.id],
      ...(children.length > 0 && { exceptCategoryIds: children.map(({ id }) => id) }),
    },
  };
}

export const DIMENSIONS = {
  category: { name: 'Category', key: 'p.category_id', describe: describeCategory },
  member: {
    name: 'Member',
    key: 'p.member_id',
    describe: ({ key }, { find }) => ({
      id: key,
      title: memberName(key, find),
      narrowing: { memberId: key },
    }),
  },
  shop: {
    name: 'Shop',
    key: 'named.shop_key',
    join: `CROSS JOIN entries named USING (${ENTRY_KEY})`,
    label: `(SELECT body->>'shop' FROM records WHERE id = entry_id)`,
    describe: ({ key, label }) =>
      key
        ? { id: `at ${key}`, title: label, narrowing: { shop: label } }
        : { id: 'none', title: 'No shop', icon: '🧾', narrowing: { withoutShop: true } },
  },
  account: {
    name: 'Account',
    key: 'p.account_id',
    describe: ({ key }, { find }) => ({
      id: key,
      ...(find(key)
        ? { title: accountLabel(find(key)), icon: accountIcon(find(key)) }
        : { title: 'Account' }),
      narrowing: { accountIds: [key] },
    }),
  },
};
