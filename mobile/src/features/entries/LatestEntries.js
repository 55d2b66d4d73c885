import { useNavigation } from '@react-navigation/native';
import { Card, Gradually, Loaded, Text } from '../../shared/ui/index.js';
import { EntryRow } from './EntryRow.js';
import { useLatestEntries } from './hooks.js';

/** A card of the newest entries that match `filter`, leading to all of them. */
export function LatestEntries({
  icon = '🧾',
  title = 'Entries',
  filter = {},
  limit = 5,
  empty = 'No entries.',
}) {
  const navigation = useNavigation();
  const query = useLatestEntries(filter, limit);
  const seeAll = { label: 'See all', onPress: () => navigation.push('Entries', filter) };
  return (
    <Card icon={icon} title={title} action={query.data?.length > 0 && seeAll}>
      <Loaded query={query}>
        {(entries) =>
          entries.length > 0 ? (
            <Gradually first={3}>
              {entries.map((entry) => (
                <EntryRow key={entry.id} entry={entry} dated />
              ))}
            </Gradually>
          ) : (
            <Text tone="muted">{empty}</Text>
          )
        }
      </Loaded>
    </Card>
  );
}
