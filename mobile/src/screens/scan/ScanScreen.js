import { isViewer } from '@household-budget/entities';
import { useOpenEntryForm } from '../../features/entryForm/handoff.js';
import { useScan } from '../../features/scan/hooks.js';
import { Reading } from '../../features/scan/Reading.js';
import { Viewfinder } from '../../features/scan/Viewfinder.js';
import { useDirectory } from '../../shared/store/hooks.js';
import { Button, Interlude, Screen, Stack } from '../../shared/ui/index.js';

export default function ScanScreen() {
  const { me } = useDirectory();
  const { scan, scanFrom, startOver } = useScan();
  const openForm = useOpenEntryForm();

  if (isViewer(me)) return <Interlude icon="👁️" title="Viewers do not record entries" />;
  if (!scan) return <Viewfinder onSource={scanFrom} />;

  const { entry, photo } = scan;
  const footer = (
    <Stack row gap="sm">
      <Button grow variant="secondary" label="Scan again" onPress={startOver} />
      <Button
        grow
        label="Open form"
        disabled={!entry}
        onPress={() => openForm({ entry, photo, replace: true })}
      />
    </Stack>
  );
  return (
    <Screen title="Scan" footer={footer}>
      <Reading {...scan} />
    </Screen>
  );
}
