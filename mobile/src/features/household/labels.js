import { foldText } from '@household-budget/entities';

export const ROLE_LABELS = {
  owner: {
    label: 'Owner',
    meaning: 'Manages everything that is shared, and can hand over or delete the household.',
  },
  admin: { label: 'Admin', meaning: 'Invites people, and manages shared accounts, budgets and bills.' },
  member: { label: 'Member', meaning: 'Records entries and keeps accounts of their own.' },
  viewer: { label: 'Viewer', meaning: 'Sees what is shared, and changes none of it.' },
};

export const GRANTABLE_ROLES = ['admin', 'member', 'viewer'];

export const memberOption = ({ id, displayName }) => ({ value: id, label: displayName });

/** Those who have not left, and `chosenId` even so. */
export const offeredMembers = (members, chosenId) =>
  members.filter(({ id, leftAt }) => !leftAt || id === chosenId).map(memberOption);

export const memberName = (id, find) => find(id)?.displayName ?? 'A former member';

export const memberCalled = (name, members) =>
  members.find(({ displayName }) => foldText(displayName) === foldText(name ?? ''));
