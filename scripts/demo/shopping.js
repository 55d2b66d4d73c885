export async function addShoppingLists({ alex, dana, saveAll }) {
  async function addList(owner, name, visibility, items) {
    const list = await owner.save('shoppingList', { name, visibility, currency: 'USD' });
    const records = items.map(([item, price, checked]) => ({ listId: list.id, name: item, price, checked }));
    await saveAll(owner, 'listItem', records);
  }

  await addList(dana, 'Groceries', 'shared', [
    ['Milk', '2.40', true],
    ['Bread', '3.20', true],
    ['Apples', '4.10'],
    ['Coffee', '9.50'],
    ['Washing-up liquid'],
  ]);
  await addList(alex, 'Dana’s birthday', 'private', [
    ['Scarf', '35'],
    ['Card', '4'],
  ]);
}
