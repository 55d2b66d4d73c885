import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Input, Stack } from '../../shared/ui/index.js';
import { useQuickSentence } from './useQuickSentence.js';

export function QuickAddBar() {
  const navigation = useNavigation();
  const openFromSentence = useQuickSentence();
  const [sentence, setSentence] = useState('');

  function open() {
    setSentence('');
    return sentence.trim() ? openFromSentence(sentence) : navigation.navigate('NewEntry');
  }

  return (
    <Stack row gap="sm">
      <Input
        label="Quick sentence"
        placeholder="45 fuel from cash"
        value={sentence}
        onChangeText={setSentence}
        onSubmitEditing={open}
        maxLength={500}
        // A capital marks the name of a shop, so only the person may put one.
        autoCapitalize="none"
        enterKeyHint="go"
        style={styles.sentence}
      />
      <Button
        variant="secondary"
        icon="camera"
        iconOnly
        label="Scan"
        onPress={() => navigation.navigate('Scan')}
      />
      <Button icon="plus" iconOnly label="Add entry" onPress={open} />
    </Stack>
  );
}

const styles = StyleSheet.create({ sentence: { flex: 1 } });
