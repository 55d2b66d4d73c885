import { Button, Card, Stack, Text, useConfirm } from '../../shared/ui/index.js';
import { useLacking } from './hooks.js';

const LEAVE_OUT = {
  title: 'Leave them out?',
  message: 'This device holds the only copy, and will drop it.',
  confirmLabel: 'Leave out',
  danger: true,
};

/** After the server was restored from a backup, offers to send back what this person recorded since. */
export function RestoredCard() {
  const { count, sendBack, dismiss } = useLacking();
  const confirm = useConfirm();
  if (count === 0) return null;

  return (
    <Card icon="🛟" title="The server was restored from a backup">
      <Text>{`It lacks ${count} of your records, edits or deletions. This device still has them.`}</Text>
      <Stack row wrap gap="sm">
        <Button
          grow
          variant="secondary"
          label="Leave out"
          onPress={async () => (await confirm(LEAVE_OUT)) && dismiss()}
        />
        <Button grow label="Send back" onPress={sendBack} />
      </Stack>
    </Card>
  );
}
