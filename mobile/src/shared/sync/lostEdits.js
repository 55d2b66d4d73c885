import { isSameContent } from '@household-budget/entities';

function stillDiffers({ type, record }, current) {
  if (record.deleted || !current) return Boolean(record.deleted) === Boolean(current);
  return !isSameContent(type, { ...current, ...record }, current);
}

function isLoss({ mayLose, photo }, change, current) {
  // Another phone may rightly have paid first, but not if that payment has since been deleted.
  if (mayLose) return change.type === 'entry' && !change.record.deleted && !current;
  return photo?.entryId === change.record.id || stillDiffers(change, current);
}

/**
 * The problem to report for a Save whose `stale` changes lost to later ones, or null when nothing
 * was lost: this phone changed the record again itself, or the winner says the same.
 */
export async function lostEditOf(save, stale, laterSaves, confirmedRecord) {
  const isRewritten = (id) =>
    laterSaves.some(({ changes }) => changes.some(({ record }) => record.id === id));
  for (const change of stale.filter(({ record }) => !isRewritten(record.id))) {
    const current = await confirmedRecord(change.record.id);
    if (!isLoss(save, change, current)) continue;
    const message = current
      ? 'A later change replaced this one.'
      : 'It was deleted before this reached the server.';
    return { kind: 'overtaken', message, byMemberId: current?.updatedBy ?? null };
  }
  return null;
}
