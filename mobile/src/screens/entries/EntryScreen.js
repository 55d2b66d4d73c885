import { describeEntry } from '../../features/entries/describe.js';
import { EntryAccounts, EntryAuthors, EntryNotes, EntryParts } from '../../features/entries/EntryFacts.js';
import { EntryRow } from '../../features/entries/EntryRow.js';
import { useRefundsOf } from '../../features/entries/hooks.js';
import { useEntryActions } from '../../features/entries/useEntryActions.js';
import { GiftOfEntry } from '../../features/giving/GiftOfEntry.js';
import { IncomeAllocations, IncomeOfTransfer } from '../../features/incomePlans/IncomeAllocations.js';
import { useDirectoryFor } from '../../features/loans/hooks.js';
import { LoanOfEntry } from '../../features/loans/LoanRow.js';
import { EntryPhoto } from '../../features/photos/EntryPhoto.js';
import { AudienceNotice } from '../../features/privacy/AudienceNotice.js';
import { day } from '../../shared/format.js';
import { useRecord } from '../../shared/store/hooks.js';
import { Card, Found, MainAndMore, Screen, Stack, Text } from '../../shared/ui/index.js';

function Entry({ entry }) {
  const { icon, title, value, valueTone } = describeEntry(entry, useDirectoryFor(entry));
  const refunds = useRefundsOf(entry.id).data ?? [];
  const purchase = useRecord('entry', entry.refundOf).data;
  const loan = useRecord('loan', entry.loanId).data;
  const { edit, others } = useEntryActions(entry, refunds);
  const related = purchase ? [purchase] : refunds;

  const footer = (edit || others.length > 0) && (
    <MainAndMore title={title} main={edit && { label: 'Edit', onPress: edit }} actions={others} />
  );

  return (
    <Screen title="Entry" footer={footer}>
      <Stack gap="xs" align="center">
        <Text variant="heading" align="center">{`${icon} ${title}`}</Text>
        <Text variant="display" tone={valueTone}>
          {value}
        </Text>
        <Text tone="muted">{day(entry.date)}</Text>
      </Stack>
      <AudienceNotice entry={entry} loan={loan} saved />
      <LoanOfEntry entry={entry} />
      <GiftOfEntry entry={entry} />
      {entry.entryId && <IncomeOfTransfer transfer={entry} />}
      <EntryAccounts entry={entry} />
      {entry.kind === 'income' && <IncomeAllocations income={entry} />}
      <EntryParts entry={entry} />
      <EntryNotes entry={entry} />
      <EntryPhoto entry={entry} />
      {related.length > 0 && (
        <Card icon="↩️" title={purchase ? 'Refund of' : 'Refunds'}>
          {related.map((other) => (
            <EntryRow key={other.id} entry={other} dated />
          ))}
        </Card>
      )}
      <EntryAuthors entry={entry} />
    </Screen>
  );
}

export default function EntryScreen({ route }) {
  return (
    <Found query={useRecord('entry', route.params.id)} noun="entry">
      {(entry) => <Entry entry={entry} />}
    </Found>
  );
}
