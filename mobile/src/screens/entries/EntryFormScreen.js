import { isLoanEntry, isOneSided, isViewer } from '@household-budget/entities';
import { useState } from 'react';
import { accountsToRecordOn } from '../../features/accounts/choices.js';
import { FirstAccount } from '../../features/accounts/FirstAccount.js';
import { draftKeyOf, useDraft } from '../../features/entryForm/draft.js';
import { EntryForm } from '../../features/entryForm/EntryForm.js';
import { handoffFor } from '../../features/entryForm/handoff.js';
import { useHabits } from '../../features/entryForm/hooks.js';
import { useDirectory, useRecord } from '../../shared/store/hooks.js';
import { Found, Interlude, Loaded, Screen } from '../../shared/ui/index.js';

/** A loan's step, an income's allocation, or a bridge that the reader sees one side of. */
const isPartOfMore = (entry) => isLoanEntry(entry) || isOneSided(entry) || Boolean(entry.entryId);

function ReadyForm({ saved, handoffKey }) {
  const directory = useDirectory();
  const [handoff] = useState(() => handoffFor(handoffKey));
  // A draft could not bring back the other changes that `prepare` makes.
  const [draftKey] = useState(() => (handoff?.prepare ? null : draftKeyOf(saved)));
  const queries = [useHabits(), useDraft(handoff ? null : draftKey)];

  if (accountsToRecordOn(directory, saved?.accountId).length === 0) {
    if (isViewer(directory.me)) return <Interlude icon="👁️" title="Viewers do not record entries" />;
    return (
      <Screen title="New entry">
        <FirstAccount />
      </Screen>
    );
  }
  return (
    <Loaded query={queries}>
      {(habits, draft) => <EntryForm {...{ saved, handoff, draft, draftKey, habits }} />}
    </Loaded>
  );
}

export default function EntryFormScreen({ route }) {
  const { id, handoff } = route.params ?? {};
  const query = useRecord('entry', id);
  if (!id) return <ReadyForm handoffKey={handoff} />;
  return (
    <Found query={query} noun="entry">
      {(saved) =>
        isPartOfMore(saved) ? (
          <Interlude icon="🔗" title="This entry is not edited here" message="Open it from its list." />
        ) : (
          <ReadyForm saved={saved} />
        )
      }
    </Found>
  );
}
