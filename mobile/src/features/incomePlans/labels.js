import { accountLabel } from '../accounts/labels.js';

/** Whether everyone sees a pocket or budget. */
export const isSharedTarget = (target, find) => (find(target.accountId) ?? target).visibility === 'shared';

/** The `icon`, `title` and `subtitle` of the pocket or budget that a rule or a share names. */
export function describeTarget({ targetType, targetId }, find) {
  const target = find(targetId);
  if (targetType === 'pocket') {
    return { icon: '🐷', title: target.name, subtitle: `Pocket in ${accountLabel(find(target.accountId))}` };
  }
  return { icon: '🎯', title: target.name, subtitle: isSharedTarget(target, find) ? 'Budget' : '🔒 Budget' };
}
