import { redrawsPast } from '@household-budget/entities';
import { useDirectory, useStore } from '../../shared/store/hooks.js';
import { useConfirm } from '../../shared/ui/index.js';
import { budgetOf, hasValidDates } from './values.js';
import { beginSuccessor, saveBudget } from './writes.js';

const CONSEQUENCES = {
  shared:
    'Everyone will get its name, its limits and what was moved in and out. Your private spending stays private.',
  private: 'The other phones will lose this budget.',
};

/** Saves the form's values, and gives the id of the budget that now runs, or null if the person backs out. */
export function useSaveBudget(saved, today) {
  const [store, confirm] = [useStore(), useConfirm()];
  const { find } = useDirectory();

  const agrees = ({ name, visibility }) =>
    confirm({
      title: `Make ${name} ${visibility}?`,
      message: CONSEQUENCES[visibility],
      confirmLabel: 'Change who sees it',
    });

  return async (values) => {
    const budget = budgetOf(values, saved, find, today);
    if (saved && saved.visibility !== budget.visibility && !(await agrees(budget))) return null;
    if (saved && !values.redraw && hasValidDates(budget) && redrawsPast(saved, budget, today)) {
      return beginSuccessor(store, saved, budget, today);
    }
    await saveBudget(store, budget, saved);
    return budget.id;
  };
}
