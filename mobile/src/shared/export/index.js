export { ExportButton } from './ExportButton.js';
export { ExportSheet } from './ExportSheet.js';
