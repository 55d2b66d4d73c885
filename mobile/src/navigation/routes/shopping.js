import ShoppingListFormScreen from '../../screens/shopping/ShoppingListFormScreen.js';
import ShoppingListScreen from '../../screens/shopping/ShoppingListScreen.js';
import ShoppingListsScreen from '../../screens/shopping/ShoppingListsScreen.js';
import { closedToViewers } from '../closedToViewers.js';

export const shoppingRoutes = {
  ShoppingLists: { path: 'lists', screen: ShoppingListsScreen },
  NewShoppingList: { path: 'lists/new', screen: closedToViewers(ShoppingListFormScreen, 'shoppingList') },
  ShoppingList: { path: 'lists/:id', screen: ShoppingListScreen },
  EditShoppingList: {
    path: 'lists/:id/edit',
    screen: closedToViewers(ShoppingListFormScreen, 'shoppingList'),
  },
};
