import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/index.js';
import { Button } from '../Button.js';
import { Text } from '../Text.js';
import { useRoom } from '../RoomProvider.js';

/** The label, hint and error around an input. With `grow`, fields in a row share its width, or take a line each when cramped. */
export function Field({ label, action, hint, error, align, grow, children }) {
  const { isCramped } = useRoom();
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
      {children}
      {Boolean(error) && (
        <Text role="alert" variant="caption" tone="negative" align={align}>
          {error}
        </Text>
      )}
      {Boolean(hint) && !error && (
        <Text variant="caption" tone="muted" align={align}>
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
  action: { marginTop: -19, marginBottom: -6, paddingTop: 13, paddingBottom: 0 },
});
