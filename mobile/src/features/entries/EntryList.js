import { FlatList, StyleSheet } from 'react-native';
import { day } from '../../shared/format.js';
import { space } from '../../shared/theme/index.js';
import { Loaded, Text } from '../../shared/ui/index.js';
import { EntryRow } from './EntryRow.js';

const NONE = [];

/** The entries of a `useEntryPages` query by day, loading more as it scrolls. `detailOf(entry)` goes under an amount. */
export function EntryList({ query, header, empty, fromAccountId, detailOf }) {
  const entries = query.isError ? NONE : (query.data ?? NONE);

  const renderItem = ({ item, index }) => (
    <>
      {item.date !== entries[index - 1]?.date && (
        <Text variant="label" tone="muted" role="heading" aria-level={2} style={styles.day}>
          {day(item.date)}
        </Text>
      )}
      <EntryRow entry={item} fromAccountId={fromAccountId} detail={detailOf?.(item)} />
    </>
  );

  return (
    <FlatList
      data={entries}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListEmptyComponent={<Loaded query={query}>{() => empty}</Loaded>}
      onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
      onEndReachedThreshold={3}
      windowSize={9}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({ list: { paddingBottom: space.xl }, day: { paddingTop: space.md } });
