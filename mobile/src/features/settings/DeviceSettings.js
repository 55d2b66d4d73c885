import { Card, Field, Segmented } from '../../shared/ui/index.js';
import { KeyRow } from '../assistant/KeyRow.js';
import { BudgetAlertsSwitch } from '../budgets/alerts.js';
import { LockSwitch } from '../lock/LockSwitch.js';
import { useRateSource } from '../rates/hooks.js';
import { VersionRow } from '../updates/VersionRow.js';
import { useThemePreference } from './hooks.js';

const THEMES = [
  { value: 'system', label: 'Automatic' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

const RATE_SOURCES = [
  { value: 'ECB', label: 'ECB', hint: 'The European Central Bank first, then the National Bank of Poland.' },
  { value: 'NBP', label: 'NBP', hint: 'The National Bank of Poland first, then the European Central Bank.' },
  { value: 'manual', label: 'By hand', hint: 'You enter every rate yourself.' },
];

export function DeviceSettings() {
  const [theme, setTheme] = useThemePreference();
  const [source, setSource] = useRateSource();
  return (
    <Card icon="📱" title="This device">
      <LockSwitch />
      <Field label="Theme">
        <Segmented label="Theme" options={THEMES} value={theme} onChange={setTheme} />
      </Field>
      <Field label="Rate source" hint={RATE_SOURCES.find(({ value }) => value === source).hint}>
        <Segmented label="Rate source" options={RATE_SOURCES} value={source} onChange={setSource} />
      </Field>
      <BudgetAlertsSwitch />
      <KeyRow />
      <VersionRow />
    </Card>
  );
}
