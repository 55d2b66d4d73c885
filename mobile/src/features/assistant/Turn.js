import { isViewer, toMinor } from '@household-budget/entities';
import { StyleSheet, View } from 'react-native';
import { day, dotted, money } from '../../shared/format.js';
import { useDirectory } from '../../shared/store/hooks.js';
import { radius, space, useTheme } from '../../shared/theme/index.js';
import { Button, Card, Notice, Stack, Text } from '../../shared/ui/index.js';
import { useOpenEntryForm } from '../entryForm/handoff.js';
import { useQuickSentence } from '../home/useQuickSentence.js';

const TITLES = { expense: 'Expense', income: 'Income', transfer: 'Transfer' };

function Proposal({ entry }) {
  const { find } = useDirectory();
  const openForm = useOpenEntryForm();
  const { kind, amount, currency, accountId, toAccountId, categoryId, shop, date } = entry;
  const accounts = [find(accountId)?.name, toAccountId && `to ${find(toAccountId)?.name}`].filter(Boolean);
  const facts = dotted(shop, find(categoryId)?.name, accounts.join(' '), day(date));
  return (
    <Card icon="📝" title={TITLES[kind]} value={money(toMinor(amount, currency), currency)}>
      <Text variant="caption" tone="muted">
        {facts}
      </Text>
      <Button variant="secondary" label="Open form" onPress={() => openForm({ entry })} />
    </Card>
  );
}

function Failure({ question, error }) {
  const { me } = useDirectory();
  const openFromSentence = useQuickSentence();
  return (
    <>
      <Notice tone="negative">{error.message}</Notice>
      {!isViewer(me) && (
        <Button
          variant="link"
          label="Fill a form from it without the model"
          onPress={() => openFromSentence(question)}
        />
      )}
    </>
  );
}

/** A question, and what came of it. */
export function Turn({ question, text, proposals, error }) {
  const { colors } = useTheme();
  return (
    <Stack gap="sm" aria-live="polite">
      <View style={[styles.question, { backgroundColor: colors.primary.tint }]}>
        <Text>{question}</Text>
      </View>
      {error && <Failure question={question} error={error} />}
      {!error && !proposals && <Text tone="muted">Thinking…</Text>}
      {Boolean(text) && <Text selectable>{text}</Text>}
      {proposals?.map((entry, index) => (
        <Proposal key={index} entry={entry} />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  question: { alignSelf: 'flex-end', maxWidth: '85%', padding: space.md, borderRadius: radius.card },
});
