import { toBigMinor } from '@household-budget/entities';
import { useNavigation } from '@react-navigation/native';
import { money, plainDay } from '../../shared/format.js';
import { ProgressBar, Row, Stack } from '../../shared/ui/index.js';

/** A pocket's money, and with a goal how far along it is: `share` from 0 to 1, and `goal` and `progress` in words. */
export function describePocket({ allocated, target, targetDate }, currency) {
  const held = toBigMinor(allocated, currency);
  const by = targetDate && `by ${plainDay(targetDate)}`;
  if (!target) return { held, goal: by && `Wanted ${by}` };
  const wanted = toBigMinor(target, currency);
  const isReached = held >= wanted;
  return {
    held,
    goal: ['Goal', money(wanted, currency), by].filter(Boolean).join(' '),
    progress: isReached ? 'Reached' : `${money(wanted - held, currency)} to go`,
    share: Number(held) / Number(wanted),
    tone: isReached ? 'positive' : 'primary',
  };
}

export function PocketRow({ pocket, currency }) {
  const navigation = useNavigation();
  const { held, goal, progress, share, tone } = describePocket(pocket, currency);
  return (
    <Stack gap="xs">
      <Row
        initial={pocket.name}
        title={pocket.name}
        subtitle={goal}
        value={money(held, currency)}
        detail={progress}
        valueTone={held < 0n ? 'negative' : undefined}
        onPress={() => navigation.navigate('Pocket', { id: pocket.id })}
      />
      {pocket.target && <ProgressBar label={pocket.name} value={share} tone={tone} />}
    </Stack>
  );
}
