/** The state of sync in a few words, with its tone. */
export function summaryOf({ phase }, { waiting, notSaved }, lacking) {
  const toSend = waiting.length > 0 ? ` · ${waiting.length} to send` : '';
  if (notSaved.length > 0) return { label: `${notSaved.length} not saved`, tone: 'negative' };
  if (lacking > 0) return { label: `${lacking} to send back`, tone: 'warning' };
  if (phase === 'offline') return { label: `Offline${toSend}`, tone: 'warning' };
  if (phase === 'failed') return { label: `Not synced${toSend}`, tone: 'negative' };
  if (phase === 'syncing' || toSend) return { label: 'Syncing…', tone: 'primary' };
  return { label: '✓ Up to date', tone: 'primary' };
}
