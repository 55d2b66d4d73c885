import { useState } from 'react';
import { useSessionState } from '../../shared/auth/SessionProvider.js';
import { useStoreAction } from '../../shared/store/hooks.js';
import { ChipsField, CodeCard, Form, Sheet, SubmitButton, Text } from '../../shared/ui/index.js';
import { createInvite } from './api.js';
import { GRANTABLE_ROLES, ROLE_LABELS } from './labels.js';

const OPTIONS = GRANTABLE_ROLES.map((value) => ({ value, label: ROLE_LABELS[value].label }));

export function InviteSheet({ onClose }) {
  const { address } = useSessionState();
  const invite = useStoreAction(createInvite);
  const [made, setMade] = useState(null);
  const submit = async ({ role }) => setMade({ ...(await invite(role)), role });

  return (
    <Sheet title="Invite someone" onClose={onClose}>
      {made ? (
        <>
          <CodeCard label={`${ROLE_LABELS[made.role].label} · works once, for 48 hours`} code={made.code} />
          <Text tone="muted">{`They sign up at ${address}, and choose “Join with code”.`}</Text>
        </>
      ) : (
        <Form initialValues={{ role: 'member' }} onSubmit={submit} confirmLeave={false}>
          {({ values }) => (
            <>
              <ChipsField
                name="role"
                label="Role"
                options={OPTIONS}
                hint={ROLE_LABELS[values.role].meaning}
              />
              <SubmitButton label="Make a code" />
            </>
          )}
        </Form>
      )}
    </Sheet>
  );
}
