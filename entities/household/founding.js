const STARTER_CATEGORIES = {
  expense: {
    Groceries: '🛒',
    'Eating out': '🍽️',
    Rent: '🏠',
    Utilities: '💡',
    Fuel: '⛽',
    Transport: '🚌',
    Health: '💊',
    Children: '🧸',
    Education: '🎓',
    Clothing: '👕',
    Household: '🧹',
    Entertainment: '🎬',
    Travel: '✈️',
    Gifts: '🎁',
    Giving: '🤲',
  },
  income: { Salary: '💼', Benefits: '🏛️', 'Other income': '💰' },
};

export const newMember = ({ id, householdId, user, role, now }) => ({
  id,
  householdId,
  userId: user.id,
  displayName: user.displayName,
  role,
  joinedAt: new Date(now).toISOString(),
  leftAt: null,
});

/** The records of a household with one person in it. Its `ownerId` is that person's user id. */
export function foundHousehold(user, { name, baseCurrency, givingYearStart = '01-01' }, { newId, now }) {
  const createdAt = new Date(now).toISOString();
  const household = { id: newId(), name, baseCurrency, ownerId: user.id, givingYearStart, createdAt };
  return {
    household,
    member: newMember({ id: newId(), householdId: household.id, user, role: 'owner', now }),
  };
}

/** The rows of the categories that a new household starts with. */
export const starterCategories = (owner, newId) =>
  Object.entries(STARTER_CATEGORIES).flatMap(([kind, icons]) =>
    Object.entries(icons).map(([name, icon]) => ({
      type: 'category',
      record: {
        id: newId(),
        householdId: owner.householdId,
        createdBy: owner.id,
        updatedBy: owner.id,
        updatedAt: owner.joinedAt,
        name,
        parentId: null,
        kind,
        isGiving: name === 'Giving',
        icon,
        archived: false,
      },
    })),
  );
