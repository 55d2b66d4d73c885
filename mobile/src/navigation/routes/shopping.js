import ShoppingListFormScreen from '../../screens/shopping/ShoppingListFormScreen.js';
import ShoppingListScreen from '../../screens/shopping/ShoppingListScreen.js';
import ShoppingListsScreen from '../../screens/shopping/ShoppingListsScreen.js';

export const shoppingRoutes = {
  ShoppingLists: { path: 'lists', screen: ShoppingListsScreen },
  NewShoppingList: { path: 'lists/new', screen: ShoppingListFormScreen },
  ShoppingList: { path: 'lists/:id', screen: ShoppingListScreen },
  EditShoppingList: { path: 'lists/:id/edit', screen: ShoppingListFormScreen },
};
