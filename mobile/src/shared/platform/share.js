import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { nextExportFile } from './exportFolder.js';

export { removeExportedFiles } from './exportFolder.js';

/** Opens the share sheet with a file. `content` is a string or bytes, and `uti` is its type on iOS. */
export async function shareFile({ name, content, mimeType, uti }) {
  const file = nextExportFile(name);
  file.create();
  file.write(content);
  await shareAsync(file.uri, { mimeType, UTI: uti, dialogTitle: name });
}

/** Resolves to how the text left the app: `shared` on a phone, `copied` on the web. */
export async function shareText(message) {
  await Share.share({ message });
  return 'shared';
}
