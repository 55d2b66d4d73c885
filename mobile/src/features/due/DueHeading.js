import { useDirectory } from '../../shared/store/hooks.js';
import { Stack, Text } from '../../shared/ui/index.js';
import { useToday } from '../../shared/useToday.js';
import { describeDue } from './describe.js';

/** The head of a screen about one due item. `settled`, a `subtitle` and its tone, says what became of it, in place of how near it is. */
export function DueHeading({ item, settled }) {
  const {
    icon,
    title,
    value,
    subtitle,
    subtitleTone = 'muted',
  } = { ...describeDue(item, useDirectory(), useToday()), ...settled };
  return (
    <Stack gap="xs" align="center">
      <Text variant="heading" align="center">{`${icon} ${title}`}</Text>
      <Text variant="display">{value}</Text>
      <Text variant="strong" tone={subtitleTone} align="center">
        {subtitle}
      </Text>
    </Stack>
  );
}
