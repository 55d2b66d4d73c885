import { useState } from 'react';
import { ExportSheet } from '../../shared/export/index.js';
import { today } from '../../shared/format.js';
import { useStore } from '../../shared/store/hooks.js';
import { Card, Row, Text } from '../../shared/ui/index.js';
import { everythingDocument } from './everything.js';

const TITLE = 'Export everything I can see';

export function ExportEverything({ subtitle = 'As a spreadsheet or CSV' }) {
  const store = useStore();
  const [isOpen, setOpen] = useState(false);
  return (
    <Card>
      <Row icon="📤" title={TITLE} subtitle={subtitle} chevron onPress={() => setOpen(true)} />
      {isOpen && (
        <ExportSheet
          title={TITLE}
          formats={['xlsx', 'csv']}
          getDocument={(_format, options) => everythingDocument(store, today(), options)}
          onClose={() => setOpen(false)}
        >
          <Text tone="muted">Your only-me accounts are included. Photos are not.</Text>
        </ExportSheet>
      )}
    </Card>
  );
}
