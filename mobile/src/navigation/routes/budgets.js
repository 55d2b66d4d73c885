import BudgetFormScreen from '../../screens/budgets/BudgetFormScreen.js';
import BudgetScreen from '../../screens/budgets/BudgetScreen.js';
import BudgetsScreen from '../../screens/budgets/BudgetsScreen.js';

export const budgetRoutes = {
  Budgets: { path: 'budgets', screen: BudgetsScreen },
  NewBudget: { path: 'budgets/new', screen: BudgetFormScreen },
  Budget: { path: 'budgets/:id', screen: BudgetScreen },
  EditBudget: { path: 'budgets/:id/edit', screen: BudgetFormScreen },
};
