import { useEffect } from 'react';
import { useDirectory, usePersonal } from '../../shared/store/hooks.js';
import { Notice } from '../../shared/ui/index.js';

/** Says why the shared money is gone, to someone who was removed or whose household was deleted. */
export function FormerHouseholdNotice() {
  const { household, members } = useDirectory();
  const [known, setKnown, isLoaded] = usePersonal('household', null);
  const { id, name } = household;
  // Someone who joins a household has company there, and needs no explanation.
  const isLeftAlone = Boolean(known) && known.id !== id && members.length === 1;
  const isOutdated = isLoaded && !isLeftAlone && (known?.id !== id || known.name !== name);

  useEffect(() => {
    if (isOutdated) setKnown({ id, name });
  }, [isOutdated, setKnown, id, name]);

  if (!isLeftAlone) return null;
  return (
    <Notice icon="🚪" action={{ label: 'OK', onPress: () => setKnown({ id, name }) }}>
      {`You are no longer in ${known.name}. What you had not shared is here, in a household of your own.`}
    </Notice>
  );
}
