import CategoriesScreen from '../../screens/categories/CategoriesScreen.js';
import CategoryFormScreen from '../../screens/categories/CategoryFormScreen.js';
import EditHouseholdScreen from '../../screens/household/EditHouseholdScreen.js';
import JoinScreen from '../../screens/household/JoinScreen.js';
import LeaveScreen from '../../screens/household/LeaveScreen.js';
import MembersScreen from '../../screens/household/MembersScreen.js';
import DeleteSignInScreen from '../../screens/settings/DeleteSignInScreen.js';
import PasswordScreen from '../../screens/settings/PasswordScreen.js';
import SettingsScreen from '../../screens/settings/SettingsScreen.js';
import { closedToViewers } from '../closedToViewers.js';

export const settingsRoutes = {
  Categories: { path: 'categories', screen: CategoriesScreen },
  NewCategory: { path: 'categories/new', screen: closedToViewers(CategoryFormScreen, 'category') },
  EditCategory: { path: 'categories/:id', screen: closedToViewers(CategoryFormScreen, 'category') },
  Members: { path: 'members', screen: MembersScreen },
  Settings: { path: 'settings', screen: SettingsScreen },
  EditHousehold: { path: 'settings/household', screen: closedToViewers(EditHouseholdScreen, 'household') },
  JoinAnother: { path: 'settings/join', screen: JoinScreen },
  Leave: { path: 'settings/leave', screen: LeaveScreen },
  Password: { path: 'settings/password', screen: PasswordScreen },
  DeleteSignIn: { path: 'settings/delete-sign-in', screen: DeleteSignInScreen },
};
