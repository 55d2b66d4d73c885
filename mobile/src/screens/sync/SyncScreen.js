import { useLacking, useOutbox, useSyncStatus } from '../../features/sync/hooks.js';
import { NotSavedCard } from '../../features/sync/NotSavedCard.js';
import { RestoredCard } from '../../features/sync/RestoredCard.js';
import { Button, Card, EmptyState, Notice, Row, Screen, Text } from '../../shared/ui/index.js';

const MOST_SHOWN = 50;

export default function SyncScreen() {
  const { phase, message, sync } = useSyncStatus();
  const { waiting, notSaved } = useOutbox();
  const lacking = useLacking();

  return (
    <Screen title="Sync" footer={<Button variant="secondary" label="Sync now" onPress={sync} />}>
      {Boolean(message) && (
        <Notice tone={phase === 'offline' ? 'warning' : 'negative'} icon="📡">
          {`${message} You can go on recording: it is kept on this device and sent later.`}
        </Notice>
      )}
      <RestoredCard />
      {notSaved.length > 0 && (
        <Text variant="heading" role="heading" aria-level={2}>
          Not saved
        </Text>
      )}
      {notSaved.slice(0, MOST_SHOWN).map((save) => (
        <NotSavedCard key={save.id} save={save} />
      ))}
      {waiting.length > 0 && (
        <Card icon="⏳" title="Waiting to be sent" value={waiting.length}>
          {waiting.slice(0, MOST_SHOWN).map(({ id, label }) => (
            <Row key={id} title={label} />
          ))}
        </Card>
      )}
      {waiting.length + notSaved.length + lacking.count === 0 && (
        <EmptyState
          icon="✅"
          title="Nothing is waiting"
          message="Every Save from this device has reached the server."
        />
      )}
    </Screen>
  );
}
