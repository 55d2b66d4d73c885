import { useBudgetAlerts } from '../features/budgets/alerts.js';
import { useReminders } from '../features/due/useReminders.js';
import { useNotSavedToast, useRecoveryToasts } from '../features/sync/hooks.js';

/** Work that goes on behind every screen of a household. */
export function Background() {
  useNotSavedToast();
  useRecoveryToasts();
  useReminders();
  useBudgetAlerts();
  return null;
}
