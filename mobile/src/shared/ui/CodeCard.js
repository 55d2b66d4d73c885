import { StyleSheet } from 'react-native';
import { copyText } from '../platform/clipboard.js';
import { Button } from './Button.js';
import { Card } from './Card.js';
import { Text } from './Text.js';
import { useToast } from './ToastProvider.js';

/** A code to write down or pass on. */
export function CodeCard({ label, code }) {
  const toast = useToast();
  const copy = () => copyText(code).then(() => toast('Copied'));
  return (
    <Card>
      <Text variant="caption" tone="muted" align="center">
        {label}
      </Text>
      <Text variant="title" align="center" selectable testID="code" style={styles.code}>
        {code}
      </Text>
      <Button variant="secondary" label="Copy" onPress={copy} />
    </Card>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 2, fontVariant: ['tabular-nums'] } });
