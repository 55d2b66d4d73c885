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
