import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { nextExportFile } from './exportFolder.js';

/** Prints `html` to a PDF called `name` and opens the share sheet. `page` is in points. */
export async function sharePdf({ name, html, page: { width, height, margin } }) {
  // iOS takes the margins from here, and Android from the document's own @page rule.
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  const { uri } = await printToFileAsync({ html, width, height, margins });
  const file = nextExportFile(name);
  await new File(uri).move(file);
  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: name });
}
