import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { duringErrand } from '../errands.js';
import { onWake } from './wake';

/**
 * Asks for the camera. `status` is `asking`, `denied`, `broken`, `starting` or `ready`, and `preview` is what it
 * sees. `takePicture` gives `{ uri, width, height }`.
 */
export function useCamera() {
  const view = useRef(null);
  const [, requestPermission, getPermission] = useCameraPermissions({ get: false });
  const [status, setStatus] = useState('asking');

  useEffect(() => {
    duringErrand(requestPermission).then(
      ({ granted }) => setStatus(granted ? 'starting' : 'denied'),
      () => setStatus('broken'),
    );
  }, [requestPermission]);

  useEffect(() => {
    if (status !== 'denied') return undefined;
    // The person may be back from allowing it in the phone's settings.
    return onWake(async () => (await getPermission()).granted && setStatus('starting'));
  }, [status, getPermission]);

  const preview = ['starting', 'ready'].includes(status) && (
    <CameraView
      ref={view}
      style={StyleSheet.absoluteFill}
      onCameraReady={() => setStatus('ready')}
      onMountError={() => setStatus('broken')}
    />
  );
  return { status, preview, takePicture: () => view.current.takePictureAsync() };
}
