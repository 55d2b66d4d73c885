import { setStringAsync } from 'expo-clipboard';

let lastDownload = null;

export function removeExportedFiles() {
  if (lastDownload) URL.revokeObjectURL(lastDownload);
  lastDownload = null;
}

export async function shareFile({ name, content, mimeType }) {
  removeExportedFiles();
  lastDownload = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href: lastDownload, download: name }).click();
}

export async function shareText(message) {
  if (!(await setStringAsync(message))) throw new Error('The browser did not allow copying.');
  return 'copied';
}
