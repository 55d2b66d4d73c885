import { dueBudgetAlerts } from '@household-budget/entities';
import { useEffect } from 'react';
import { usePreference } from '../../shared/config/preferences.js';
import { notifyNow } from '../../shared/reminders/index.js';
import { usePersonal } from '../../shared/store/hooks.js';
import { Switch } from '../../shared/ui/index.js';
import { useToday } from '../../shared/useToday.js';
import { useLockPreference } from '../lock/hooks.js';
import { useSyncStatus } from '../sync/hooks.js';
import { alertOf } from './describe.js';
import { useBudgets } from './hooks.js';

const useAlertsPreference = () => usePreference('budgetAlerts', true);

/** Notifies once per period when a budget reaches 80%, and once at 100%. */
export function useBudgetAlerts() {
  const { data: standings, isFetching } = useBudgets(useToday());
  const { isComplete } = useSyncStatus();
  const [isOn, , isChoiceKnown] = useAlertsPreference();
  const [discreet, , isLockKnown] = useLockPreference();
  const [told, setTold, isToldKnown] = usePersonal('budgetsTold', null);
  const isReady = standings && !isFetching && isComplete && isChoiceKnown && isLockKnown && isToldKnown;

  useEffect(() => {
    if (!isReady) return;
    const alerts = dueBudgetAlerts(standings, told ?? {});
    // What was already so at sign-in is no news, and neither is what happened while alerts were off.
    if (alerts.due.length > 0 || !told) setTold(alerts.told);
    if (isOn && told) for (const standing of alerts.due) notifyNow(alertOf(standing), { discreet });
  }, [isReady, standings, told, setTold, isOn, discreet]);
}

export function BudgetAlertsSwitch() {
  const [isOn, setOn] = useAlertsPreference();
  return (
    <Switch
      label="Budget notifications"
      hint="Once per period, at 80% and at 100% of a budget."
      value={isOn}
      onChange={setOn}
    />
  );
}
