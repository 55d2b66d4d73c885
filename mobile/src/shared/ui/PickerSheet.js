import { foldText } from '@household-budget/entities';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { Input } from './Input.js';
import { Row } from './Row.js';
import { selectionOf } from './selection.js';
import { Sheet } from './Sheet.js';
import { Text } from './Text.js';

const SEARCH_FROM = 9;
const MOST_SHOWN = 60;

/** Chooses among `options` ({ value, label, icon, hint }), with a search box when there are many. */
export function PickerSheet({ title, options, value, multiple, onChange, onClose }) {
  const [search, setSearch] = useState('');
  const selection = selectionOf(value, multiple);
  const searchable = options.length >= SEARCH_FROM;
  const hasIcons = options.some(({ icon }) => icon);
  const wanted = foldText(search);
  const matches = options.filter(({ label, hint }) => foldText(`${label} ${hint ?? ''}`).includes(wanted));

  function choose(item) {
    onChange(selection.after(item));
    if (!multiple) onClose();
  }

  return (
    <Sheet title={title} tall={searchable} onClose={onClose}>
      {searchable && (
        <Input
          label="Search"
          placeholder="Search"
          autoCorrect={false}
          value={search}
          onChangeText={setSearch}
        />
      )}
      <View role={selection.groupRole} aria-label={title}>
        {matches.slice(0, MOST_SHOWN).map((option) => (
          <Row
            key={String(option.value)}
            role={selection.role}
            aria-checked={selection.has(option.value)}
            icon={option.icon}
            initial={hasIcons && option.label}
            title={option.label}
            subtitle={option.hint}
            titleTone={selection.has(option.value) ? 'primary' : undefined}
            trailing={selection.has(option.value) && <Icon name="check" tone="primary" />}
            onPress={() => choose(option.value)}
          />
        ))}
      </View>
      {matches.length === 0 && <Text tone="muted">Nothing matches. Try fewer letters.</Text>}
      {matches.length > MOST_SHOWN && (
        <Text tone="muted">Search to find {matches.length - MOST_SHOWN} more.</Text>
      )}
      {multiple && <Button label="Done" onPress={onClose} />}
    </Sheet>
  );
}
