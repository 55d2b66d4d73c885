import { useState } from 'react';
import { Button } from '../ui/index.js';
import { ExportSheet } from './ExportSheet.js';

/** A button that opens an ExportSheet, and takes that sheet's props. */
export function ExportButton({ label = 'Export', variant = 'secondary', grow, disabled, ...sheet }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button label={label} variant={variant} grow={grow} disabled={disabled} onPress={() => setOpen(true)} />
      {open && <ExportSheet title={label} {...sheet} onClose={() => setOpen(false)} />}
    </>
  );
}
