import { Linking } from 'react-native';
import { usePreference } from '../../shared/config/preferences.js';
import { Button, Card, Stack } from '../../shared/ui/index.js';
import { useUpdate, useUpdateNotification } from './hooks.js';

/** Stays until it is answered, and then not again for that version. */
export function UpdateNotice() {
  const { version, url } = useUpdate() ?? {};
  const [dismissed, dismiss, isLoaded] = usePreference('dismissedVersion', null);
  useUpdateNotification(version);

  if (!version || !isLoaded || dismissed === version) return null;
  const open = () => Linking.openURL(url).then(() => dismiss(version));
  return (
    <Card icon="✨" title={`Version ${version} is available`}>
      <Stack row wrap gap="xl">
        {url && <Button variant="link" label="Get the update" onPress={open} />}
        <Button variant="link" tone="muted" label="Dismiss" onPress={() => dismiss(version)} />
      </Stack>
    </Card>
  );
}
