export const categoryIcon = (category, find) => category.icon ?? find(category.parentId)?.icon ?? '🏷️';

/** Its name, after its parent's. */
export const categoryLabel = (category, find) =>
  [find(category.parentId)?.name, category.name].filter(Boolean).join(' › ');

export const categoryOption = (category, find) => ({
  value: category.id,
  label: category.name,
  icon: categoryIcon(category, find),
  hint: find(category.parentId)?.name,
});

/** The categories to offer for new use, and any of `chosenIds` that has since been archived. */
export const offeredCategories = ({ categories, find }, kind, chosenIds = []) =>
  categories.filter(
    (category) =>
      chosenIds.includes(category.id) ||
      (category.kind === kind && !category.archived && !find(category.parentId)?.archived),
  );

const EVERYDAY = ['Groceries', 'Eating out', 'Fuel', 'Health', 'Gifts', 'Salary'];

/** The same as options: those with an id or name in `leading`, then the starter ones that people need most. */
export function likeliestCategoryOptions(directory, kind, chosenIds, leading = []) {
  const ranks = new Map([...leading, ...EVERYDAY].map((key, rank) => [key, rank]));
  const rankOf = ({ id, name }) => ranks.get(id) ?? ranks.get(name) ?? ranks.size;
  return offeredCategories(directory, kind, chosenIds)
    .sort((a, b) => rankOf(a) - rankOf(b))
    .map((category) => categoryOption(category, directory.find));
}
