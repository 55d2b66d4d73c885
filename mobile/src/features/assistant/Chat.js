import { useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../shared/theme/index.js';
import {
  Button,
  Chip,
  EmptyState,
  HeaderButton,
  Input,
  Screen,
  Stack,
  Switch,
  Text,
} from '../../shared/ui/index.js';
import { useChat, useVoice } from './hooks.js';
import { hostOf } from './setup.js';
import { Turn } from './Turn.js';

const EXAMPLES = ['What did we spend most on this month?', 'What is due next week?'];

export function Chat({ setup, onEditSetup }) {
  const { isSpoken, setSpoken, say } = useVoice();
  const { turns, isWaiting, ask, clear } = useChat(setup, say);
  const [draft, setDraft] = useState('');
  const list = useRef(null);

  function send() {
    if (isWaiting || !draft.trim()) return undefined;
    setDraft('');
    return ask(draft.trim());
  }

  const footer = (
    <>
      <Switch
        label="Spoken mode"
        hint={isSpoken && 'Answers are read aloud. Talk with the microphone on your keyboard.'}
        value={isSpoken}
        onChange={setSpoken}
      />
      <Stack row gap="sm">
        <Input
          label="Message"
          placeholder="Ask, or say what you spent"
          value={draft}
          onChangeText={setDraft}
          onSubmitEditing={send}
          submitBehavior="submit"
          autoCapitalize="none"
          enterKeyHint="send"
          maxLength={2000}
          style={styles.draft}
        />
        <Button label="Send" busy={isWaiting} onPress={send} />
      </Stack>
    </>
  );
  const headerRight = (
    <Stack row wrap={false} gap="xs">
      {turns.length > 0 && <HeaderButton label="New chat" onPress={clear} />}
      <HeaderButton icon="settings" label="AI key" onPress={onEditSetup} />
    </Stack>
  );
  const reach = setup.includesPrivate ? 'all that you can see' : 'shared accounts only';

  return (
    <Screen title="Assistant" headerRight={headerRight} footer={footer} scroll={false}>
      <ScrollView
        ref={list}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.turns}
        onContentSizeChange={() => turns.length > 0 && list.current?.scrollToEnd()}
      >
        <Text variant="caption" tone="muted" align="center">
          {`Sent to ${hostOf(setup.address)}, from ${reach}. It can be wrong, saves nothing, and gives no financial, tax or investment advice.`}
        </Text>
        {turns.length === 0 && (
          <Stack gap="sm" align="center">
            <EmptyState icon="💬" title="Ask about your figures" />
            {EXAMPLES.map((question) => (
              <Chip key={question} label={question} onPress={() => ask(question)} />
            ))}
          </Stack>
        )}
        {turns.map((turn, index) => (
          <Turn key={index} {...turn} />
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  draft: { flex: 1 },
  turns: { gap: space.lg, paddingBottom: space.lg },
});
