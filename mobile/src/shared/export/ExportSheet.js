import { Button, Notice, ProgressBar, Row, Sheet, Stack, Text } from '../ui/index.js';
import { useExport } from './useExport.js';

const FORMATS = {
  pdf: { icon: '📄', title: 'PDF', subtitle: 'To read, print or hand over' },
  xlsx: { icon: '📊', title: 'Spreadsheet', subtitle: 'For Excel, Numbers or Google Sheets' },
  csv: { icon: '🧾', title: 'CSV', subtitle: 'Plain rows for other programs' },
};

/**
 * Offers the formats for as long as it is rendered. `getDocument` is called only once one is chosen.
 * `children` are the export's own options, shown above the formats.
 */
export function ExportSheet({
  title = 'Export',
  formats = Object.keys(FORMATS),
  getDocument,
  onClose,
  children,
}) {
  const { start, progress, error } = useExport(getDocument, onClose);
  return (
    <Sheet title={title} onClose={onClose}>
      {progress === null ? (
        <Stack>
          {children}
          {error && <Notice tone="negative">{error}</Notice>}
          <Stack gap="xs">
            {formats.map((format) => (
              <Row key={format} {...FORMATS[format]} chevron onPress={() => start(format)} />
            ))}
          </Stack>
          <Text variant="caption" tone="muted">
            Anyone who gets the file can read it.
          </Text>
        </Stack>
      ) : (
        <Stack>
          <Text aria-live="polite">Preparing the file…</Text>
          <ProgressBar label="Export progress" value={progress} />
          <Button variant="secondary" label="Cancel" onPress={onClose} />
        </Stack>
      )}
    </Sheet>
  );
}
