import { Linking } from 'react-native';
import { usePreference } from '../../shared/config/preferences.js';
import { Button, Card, Row } from '../../shared/ui/index.js';
import { useUpdate, useUpdateNotification } from './hooks.js';

/** Stays until it is answered, and then not again for that version. */
export function UpdateNotice() {
  const { version, url } = useUpdate() ?? {};
  const [dismissed, dismiss, isLoaded] = usePreference('dismissedVersion', null);
  useUpdateNotification(version);

  if (!version || !isLoaded || dismissed === version) return null;
  const open = () => Linking.openURL(url).then(() => dismiss(version));
  return (
    <Card>
      <Row
        icon="✨"
        title={`Version ${version} is available`}
        {...(url && { subtitle: 'Get the update', subtitleTone: 'primary', onPress: open })}
        trailing={
          <Button
            variant="link"
            tone="muted"
            iconOnly
            icon="close"
            label="Dismiss"
            onPress={() => dismiss(version)}
          />
        }
      />
    </Card>
  );
}
