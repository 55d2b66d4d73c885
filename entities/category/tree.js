/** These categories and their children. */
export const withChildren = (ids, categories) => [
  ...new Set([...ids, ...categories.filter(({ parentId }) => ids.includes(parentId)).map(({ id }) => id)]),
];

/** The categories whose spending is giving: those marked so, and their children. */
export const givingCategoryIds = (categories) =>
  withChildren(
    categories.filter(({ isGiving }) => isGiving).map(({ id }) => id),
    categories,
  );
