import { isManager } from '@household-budget/entities';
import { useDirectory, useStore } from '../../shared/store/hooks.js';
import { useConfirm } from '../../shared/ui/index.js';
import { removeMember, setRole, transferOwnership } from './api.js';
import { GRANTABLE_ROLES, ROLE_LABELS } from './labels.js';

/** Gives what the reader may do to another member, for an action sheet. */
export function useMemberActions() {
  const store = useStore();
  const confirm = useConfirm();
  const { me } = useDirectory();

  return (member) => {
    if (!isManager(me) || member.role === 'owner' || member.id === me.id) return [];
    const { displayName: name } = member;
    const asked = (question, action) => async () => (await confirm(question)) && action(store, member);

    const handOver = asked(
      {
        title: `Make ${name} the owner?`,
        message: 'You become an admin. Only they can undo this.',
        confirmLabel: 'Transfer ownership',
      },
      transferOwnership,
    );
    const remove = asked(
      {
        title: `Remove ${name}?`,
        message:
          'Accounts that they have not shared go with them. What they shared stays here, under their name.',
        confirmLabel: 'Remove',
        danger: true,
      },
      removeMember,
    );
    const roleChanges = GRANTABLE_ROLES.filter((role) => role !== member.role).map((role) => ({
      label: `Make ${ROLE_LABELS[role].label.toLowerCase()}`,
      hint: ROLE_LABELS[role].meaning,
      icon: '🎭',
      onPress: () => setRole(store, member, role),
    }));
    return [
      ...roleChanges,
      me.role === 'owner' && { label: 'Transfer ownership', icon: '👑', onPress: handOver },
      { label: 'Remove from household', icon: '🚪', danger: true, onPress: remove },
    ];
  };
}
