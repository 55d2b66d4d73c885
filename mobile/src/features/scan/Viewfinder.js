import { Linking, StyleSheet, View } from 'react-native';
import { useCamera } from '../../shared/platform/camera';
import { radius } from '../../shared/theme/index.js';
import { Button, EmptyState, Screen, Stack, Text } from '../../shared/ui/index.js';
import { fromGallery } from '../photos/pickPhoto.js';

const PROMISE = 'The text is read on this device, and nothing is saved until you tap Save.';
const INSTEAD = 'Choose a receipt or a payment screenshot from the gallery instead.';
const WITHOUT_CAMERA = { denied: 'The camera is not allowed', broken: 'The camera could not start' };

/** `onSource` gets a function that gives a picture. */
export function Viewfinder({ onSource }) {
  const { status, preview, takePicture } = useCamera();
  const problem = WITHOUT_CAMERA[status];

  const footer = (
    <Stack row gap="sm">
      <Button
        grow
        variant={problem ? 'primary' : 'secondary'}
        label="From gallery"
        onPress={() => onSource(fromGallery)}
      />
      {!problem && (
        <Button
          grow
          icon="camera"
          label="Take photo"
          disabled={status !== 'ready'}
          onPress={() => onSource(takePicture)}
        />
      )}
    </Stack>
  );

  return (
    <Screen title="Scan" footer={footer}>
      {preview ? (
        <>
          <View style={styles.preview}>{preview}</View>
          <Text variant="caption" tone="muted" align="center">
            {PROMISE}
          </Text>
        </>
      ) : (
        <EmptyState
          icon="🧾"
          title={problem ?? 'Scan a receipt or a payment screenshot'}
          message={problem ? INSTEAD : PROMISE}
        />
      )}
      {status === 'denied' && (
        <Button variant="link" label="Open settings" onPress={() => Linking.openSettings()} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, minHeight: 240, borderRadius: radius.card, overflow: 'hidden' },
});
