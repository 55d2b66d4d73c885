import { useState } from 'react';
import { Button } from '../ui/index.js';
import { ExportSheet } from './ExportSheet.js';

/** A button that opens an ExportSheet, and takes that sheet's props. */
export function ExportButton({ disabled, ...sheet }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button grow label="Export" disabled={disabled} onPress={() => setOpen(true)} />
      {open && <ExportSheet {...sheet} onClose={() => setOpen(false)} />}
    </>
  );
}
