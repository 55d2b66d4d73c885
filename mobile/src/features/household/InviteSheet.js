import { useState } from 'react';
import { useSessionState } from '../../shared/auth/SessionProvider.js';
import { shareText } from '../../shared/platform/share';
import { useDirectory, useStoreAction } from '../../shared/store/hooks.js';
import {
  Button,
  ChipsField,
  CodeCard,
  Form,
  Sheet,
  SubmitButton,
  Text,
  useToast,
} from '../../shared/ui/index.js';
import { createInvite } from './api.js';
import { GRANTABLE_ROLES, ROLE_LABELS } from './labels.js';

const OPTIONS = GRANTABLE_ROLES.map((value) => ({ value, label: ROLE_LABELS[value].label }));

export function InviteSheet({ onClose }) {
  const { address } = useSessionState();
  const [{ household }, toast] = [useDirectory(), useToast()];
  const invite = useStoreAction(createInvite);
  const [made, setMade] = useState(null);
  const submit = async ({ role }) => setMade({ ...(await invite(role)), role });

  async function send() {
    const steps = `sign up at ${address}, choose “Join with code” and enter ${made.code}`;
    const how = await shareText(`To join ${household.name}, ${steps}. It works once, for 48 hours.`);
    // A share sheet may have been dismissed, so the code stays on screen.
    if (how !== 'copied') return;
    onClose();
    toast('Copied. Paste it into a message.');
  }

  return (
    <Sheet title="Invite someone" onClose={onClose}>
      {made ? (
        <>
          <CodeCard label={`${ROLE_LABELS[made.role].label} · works once, for 48 hours`} code={made.code} />
          <Text tone="muted">{`They sign up at ${address}, and choose “Join with code”.`}</Text>
          <Button label="Send the invitation" onPress={send} />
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
