import { File } from 'expo-file-system';

/** Pickers leave a plain copy of a photo in the app's cache. */
export function deleteTempFile(uri) {
  const file = new File(uri);
  if (file.exists) file.delete();
}
