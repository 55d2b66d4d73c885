import { act, screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { ExportButton } from '../src/shared/export/index.js';
import { documentOf, manyRows, STATEMENT } from '../src/shared/export/testing/documents.js';
import { removeExportedFiles } from '../src/shared/platform/share';
import { renderScreen, tap } from './render.js';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const exportedNames = () => new Directory(Paths.cache, 'exports').list().map(({ name }) => name);
const showButton = (getDocument) => renderScreen(() => <ExportButton getDocument={getDocument} />);

async function exportAs(format) {
  shareAsync.mockClear();
  await tap('Export');
  await tap(format);
  await waitFor(() => expect(screen.queryByText('Preparing the file…')).toBeNull(), { timeout: 30_000 });
  return shareAsync.mock.calls[0] ?? [];
}

test('a file goes to the share sheet, and only the latest stays on the phone', async () => {
  showButton(() => STATEMENT);
  const [uri, options] = await exportAs(/^CSV/);
  expect(await new File(uri).text()).toContain('Ψωμί, café 🎂');
  expect(options).toMatchObject({ mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });

  await exportAs(/^Spreadsheet/);
  expect(exportedNames()).toEqual(['Giving 2026 - Shared gifts only.xlsx']);
  removeExportedFiles();
  expect(new Directory(Paths.cache, 'exports').exists).toBe(false);
});

test('a PDF is shared under the name of its document, and leaves no other copy', async () => {
  const printed = new File(Paths.cache, 'random.pdf');
  printed.create();
  printToFileAsync.mockResolvedValue({ uri: printed.uri, numberOfPages: 1 });
  showButton(() => STATEMENT);
  const [, options] = await exportAs(/^PDF/);

  expect(printToFileAsync.mock.calls[0][0]).toMatchObject({
    html: expect.stringContaining('JPY'),
    width: 612,
  });
  expect(options.mimeType).toBe('application/pdf');
  expect(exportedNames()).toEqual(['Giving 2026 - Shared gifts only.pdf']);
  expect(printed.exists).toBe(false);
});

test('a refusal is explained, and the other formats stay on offer', async () => {
  showButton(() => documentOf(manyRows(5001)));
  expect(await exportAs(/^PDF/)).toEqual([]);
  expect(screen.getByText(/A PDF holds up to 5000 rows/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^CSV/ })).toBeOnTheScreen();
});

test('after Cancel, nothing is shared', async () => {
  let finish;
  shareAsync.mockClear();
  showButton(() => new Promise((resolve) => (finish = resolve)));
  await tap('Export');
  await tap(/^CSV/);
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  await tap('Cancel');
  await act(async () => finish(documentOf([])));
  expect(shareAsync).not.toHaveBeenCalled();
});
