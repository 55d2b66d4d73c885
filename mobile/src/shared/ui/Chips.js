import { useState } from 'react';
import { Chip } from './Chip.js';
import { PickerSheet } from './PickerSheet.js';
import { selectionOf } from './selection.js';
import { Stack } from './Stack.js';

/** Options past `limit` are behind "All…", unless chosen. With `optional`, a second tap clears the choice. */
export function Chips({ label, options, value, onChange, multiple, optional, limit = Infinity, children }) {
  const [picking, setPicking] = useState(false);
  const selection = selectionOf(value, multiple);
  // "All…" takes a chip's room itself, so it never hides just one.
  const overflows = options.length > limit + 1;
  const shown = options.filter((option, index) => !overflows || index < limit || selection.has(option.value));
  const choose = (item) => onChange(optional && item === value ? null : selection.after(item));

  return (
    <Stack row wrap gap="sm" role={selection.groupRole} aria-label={label}>
      {shown.map((option) => (
        <Chip
          key={String(option.value)}
          role={selection.role}
          aria-checked={selection.has(option.value)}
          selected={selection.has(option.value)}
          label={option.label}
          icon={option.icon}
          onPress={() => choose(option.value)}
        />
      ))}
      {overflows && <Chip label="All…" onPress={() => setPicking(true)} />}
      {children}
      {picking && (
        <PickerSheet
          title={label}
          {...{ options, value, onChange, multiple }}
          onClose={() => setPicking(false)}
        />
      )}
    </Stack>
  );
}
