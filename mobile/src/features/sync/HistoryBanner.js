import { locale } from '../../shared/format.js';
import { Notice } from '../../shared/ui/index.js';
import { useSyncStatus } from './hooks.js';

/** Until the whole history is here, sums over entries are too small, so every screen says so. */
export function HistoryBanner() {
  const { isComplete, received, phase } = useSyncStatus();
  if (isComplete || (phase === 'syncing' && received === 0)) return null;
  const progress = phase === 'syncing' ? `${received.toLocaleString(locale)} records so far` : 'paused';
  return (
    <Notice tone="warning" icon="⬇️">
      {`Downloading your history (${progress}). Balances are right; other figures are still filling in.`}
    </Notice>
  );
}
