import { isManager } from '@household-budget/entities';
import { useState } from 'react';
import { InviteSheet } from '../../features/household/InviteSheet.js';
import { ROLE_LABELS } from '../../features/household/labels.js';
import { useMemberActions } from '../../features/household/useMemberActions.js';
import { useDirectory } from '../../shared/store/hooks.js';
import { Button, Card, Notice, Row, Screen, useActionSheet } from '../../shared/ui/index.js';

export default function MembersScreen() {
  const { me, household, activeMembers } = useDirectory();
  const [actionsFor, showActions] = [useMemberActions(), useActionSheet()];
  const [isInviting, setInviting] = useState(false);

  function rowOf(member) {
    const { id, displayName, role } = member;
    const actions = actionsFor(member);
    return (
      <Row
        key={id}
        initial={displayName}
        title={id === me.id ? `${displayName} (you)` : displayName}
        subtitle={ROLE_LABELS[role].label}
        {...(actions.length > 0 && {
          chevron: true,
          onPress: () => showActions({ title: displayName, actions }),
        })}
      />
    );
  }

  return (
    <Screen
      title="Members"
      footer={isManager(me) && <Button label="Invite someone" onPress={() => setInviting(true)} />}
    >
      <Card icon="👥" title={household.name}>
        {activeMembers.map(rowOf)}
      </Card>
      <Notice icon="🔒">No role sees another person’s only-me accounts, not even the owner.</Notice>
      {isInviting && <InviteSheet onClose={() => setInviting(false)} />}
    </Screen>
  );
}
