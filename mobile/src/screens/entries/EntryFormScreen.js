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
  const [key] = useState(() => draftKeyOf(saved));
  const queries = [useHabits(), useDraft(key)];

  function drafting(draft) {
    if (!handoff) return { draft, draftKey: key };
    // An interrupted entry keeps its place, and no draft could bring back what `prepare` does.
    return { draftKey: draft || handoff.prepare ? null : key };
  }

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
      {(habits, draft) => <EntryForm {...{ saved, handoff, habits }} {...drafting(draft)} />}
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
