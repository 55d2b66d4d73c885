import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { money, today } from '../../shared/format.js';
import { put } from '../../shared/store/changes.js';
import { useDirectory, useStore } from '../../shared/store/hooks.js';
import { FormScreen, Notice, SubmitButton, useToast } from '../../shared/ui/index.js';
import { likeliestAccountsFor } from '../accounts/choices.js';
import { nameOfEntry } from '../entries/describe.js';
import { withAllocations } from '../incomePlans/api.js';
import { PaidForOthersLink } from '../loans/PaidForOthersLink.js';
import { photoChange } from '../photos/api.js';
import { GivenPhoto } from '../photos/PhotoField.js';
import { withdrawalChanges } from '../pockets/api.js';
import { DraftKeeper, forgetDraft } from './draft.js';
import { EntryFields } from './EntryFields.js';
import { entryOf, schemaOf, valuesOf } from './values.js';

const alone = (entry) => ({ changes: [put('entry', entry)] });

/** The entry that the form starts from, and its values. */
function startFrom(given, photo, directory, habits) {
  const { me, find } = directory;
  const said = Object.fromEntries(Object.entries(given).filter(([, value]) => value != null));
  const accounts = likeliestAccountsFor(said.kind ?? 'expense', directory, habits, said.accountId);
  const account =
    accounts.find(({ id }) => id === said.accountId) ??
    accounts.find(
      ({ id, currency }) => id !== said.toAccountId && currency === (said.currency ?? currency),
    ) ??
    accounts[0];
  const defaults = { kind: 'expense', date: today(), memberId: me.id, createdBy: me.id };
  const base = { ...defaults, ...said, accountId: account.id, currency: account.currency };
  const values = valuesOf(base, find);
  const chosen = { accountId: Boolean(said.accountId), categoryId: Boolean(values.categoryId || said.id) };
  return { base, values: { ...values, photo, chosen } };
}

/** Edits `saved`, or makes a new entry from a `handoff`. `draft` holds values that were interrupted. */
export function EntryForm({ saved, handoff = {}, draft, draftKey, habits }) {
  const [navigation, store, directory, toast] = [useNavigation(), useStore(), useDirectory(), useToast()];
  const { find } = directory;
  const { prepare = alone } = handoff;
  const begin = (entry, photo) => startFrom(entry, photo, directory, habits);
  const [start, setStart] = useState(() => {
    const fresh = begin(saved ?? handoff.entry ?? {}, handoff.photo);
    return draft ? { ...fresh, values: { ...fresh.values, ...draft }, isDraft: true } : fresh;
  });

  const base = saved ? begin(saved).base : start.base;
  const isFilled = !saved && Boolean(start.values.amount || start.values.photo);

  async function startOver(entry) {
    await forgetDraft(store, draftKey);
    setStart(begin(entry));
  }

  async function submit(values, { intent }) {
    const entry = entryOf(values, base, find);
    const label = nameOfEntry(entry, directory);
    const { changes, mayLose } = await prepare(entry);
    const { record } = changes.find(({ type }) => type === 'entry');
    const all = [
      ...(await withAllocations(store, record, changes, values.allocation, money)),
      ...(await withdrawalChanges(store, record, money)),
    ];
    await store.save(all, { label, mayLose, photo: photoChange(record.id, values.photo) });
    toast(`Saved ${label}`);
    if (intent === 'again')
      await startOver({
        kind: entry.kind,
        accountId: entry.accountId,
        date: entry.date,
        isGiving: entry.isGiving && handoff.entry?.isGiving,
      });
    else navigation.goBack();
  }

  return (
    <FormScreen
      key={`${start.values.id} ${start.isDraft}`}
      title={handoff.title ?? (saved ? 'Edit entry' : 'New entry')}
      initialValues={start.values}
      saved={saved}
      valuesOf={(entry) => begin(entry).values}
      schema={schemaOf(find)}
      onSubmit={submit}
      actions={
        !saved &&
        !handoff.prepare && (
          <SubmitButton grow variant="secondary" label="Save and add another" intent="again" />
        )
      }
    >
      {({ values }) => {
        const entry = entryOf(values, base, find);
        return (
          <>
            {draftKey && <DraftKeeper draftKey={draftKey} isResumed={start.isDraft} isFilled={isFilled} />}
            {start.isDraft && (
              <Notice icon="📝" action={{ label: 'Start over', onPress: () => startOver(saved ?? {}) }}>
                This is where you left off.
              </Notice>
            )}
            <GivenPhoto />
            <EntryFields entry={entry} saved={saved} habits={habits} notice={handoff.notice} />
            {!saved && !handoff.prepare && <PaidForOthersLink entry={entry} />}
          </>
        );
      }}
    </FormScreen>
  );
}
