import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { duringErrand } from '../errands.js';

/**
 * Asks for the camera. `status` is `asking`, `denied`, `broken`, `starting` or `ready`, and `preview` is what it
 * sees. `takePicture` gives `{ uri, width, height }`.
 */
export function useCamera() {
  const view = useRef(null);
  const [, requestPermission] = useCameraPermissions({ get: false });
  const [status, setStatus] = useState('asking');

  useEffect(() => {
    duringErrand(requestPermission).then(
      ({ granted }) => setStatus(granted ? 'starting' : 'denied'),
      () => setStatus('broken'),
    );
  }, [requestPermission]);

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
