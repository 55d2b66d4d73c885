import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/index.js';
import { Button } from '../Button.js';
import { NoteContext } from '../Input.js';
import { Text } from '../Text.js';
import { useRoom } from '../Room.js';

/** The label, hint and error around an input. With `grow`, fields in a row share its width, or take a line each when cramped. */
export function Field({ label, action, hint, error, grow, children }) {
  const { isCramped } = useRoom();
  const id = useId();
  const text = error || hint;
  return (
    <View style={[styles.field, grow && (isCramped ? styles.whole : styles.grow)]}>
      {Boolean(label) && (
        <View style={styles.header}>
          <Text variant="label" style={styles.grow}>
            {label}
          </Text>
          {action && <Button variant="link" style={styles.action} {...action} />}
        </View>
      )}
      <NoteContext value={text ? { id, text } : null}>{children}</NoteContext>
      {Boolean(error) && (
        <Text id={id} role="alert" variant="caption" tone="negative">
          {error}
        </Text>
      )}
      {Boolean(hint) && !error && (
        <Text id={id} variant="caption" tone="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  grow: { flex: 1 },
  whole: { width: '100%', flexShrink: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  // Keeps a full-size target without making the label's line taller.
  action: { maxWidth: '65%', marginTop: -19, marginBottom: -6, paddingTop: 13, paddingBottom: 0 },
});
