import { localDayOf } from '@household-budget/entities';
import { day } from '../../shared/format.js';
import { useDirectory } from '../../shared/store/hooks.js';
import { Button, Card, Stack, Text, useConfirm } from '../../shared/ui/index.js';
import { useOutbox } from './hooks.js';

export function NotSavedCard({ save }) {
  const { find } = useDirectory();
  const { retry, discard } = useOutbox();
  const confirm = useConfirm();
  const { kind, message, byMemberId } = save.problem;
  const winner = find(byMemberId)?.displayName;

  async function askToDiscard() {
    const question = {
      title: 'Discard this Save?',
      message: save.label,
      confirmLabel: 'Discard',
      danger: true,
    };
    if (await confirm(question)) await discard(save);
  }

  return (
    <Card icon="⚠️" title={save.label}>
      <Text tone="negative">
        {winner ? `${winner} changed this later, so their version was kept.` : message}
      </Text>
      {save.savedAt && (
        <Text variant="caption" tone="muted">
          {`Saved on this device: ${day(localDayOf(new Date(save.savedAt)))}`}
        </Text>
      )}
      <Stack row wrap gap="sm">
        <Button grow variant="secondary" label="Discard" onPress={askToDiscard} />
        {save.changes.length > 0 && (
          <Button
            grow
            label={kind === 'overtaken' ? 'Apply mine again' : 'Try again'}
            onPress={() => retry(save)}
          />
        )}
      </Stack>
    </Card>
  );
}
