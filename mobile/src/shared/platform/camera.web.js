import { launchCameraAsync } from 'expo-image-picker';

// A browser's own capture gives a full photo, where a live preview gives only a frame of video.
const takePicture = async () => (await launchCameraAsync({ mediaTypes: 'images' })).assets?.[0];

export const useCamera = () => ({ status: 'ready', preview: null, takePicture });
