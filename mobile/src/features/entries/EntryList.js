import { FlatList, StyleSheet } from 'react-native';
import { day } from '../../shared/format.js';
import { space } from '../../shared/theme/index.js';
import { Loaded, Text, useIsPainted } from '../../shared/ui/index.js';
import { EntryRow } from './EntryRow.js';

const NOTHING = { filter: null, entries: [] };

// What fills a phone's screen. The rest follows in batches.
const FIRST_ROWS = 9;

/** The entries of a `useEntryPages` query by day, loading more as it scrolls. `detailOf(entry)` goes under an amount. */
export function EntryList({ query, header, empty, fromAccountId, detailOf, firstRows = FIRST_ROWS }) {
  const { filter, entries: loaded } = query.isSuccess ? query.data : NOTHING;
  // Each filter's list starts short, or it would draw as many new rows at once as the last one had.
  const isPainted = useIsPainted(filter);
  const entries = isPainted ? loaded : loaded.slice(0, firstRows);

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
      onEndReached={() => isPainted && query.hasNextPage && !query.isFetching && query.fetchNextPage()}
      onEndReachedThreshold={3}
      initialNumToRender={firstRows}
      maxToRenderPerBatch={5}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({ list: { paddingBottom: space.xl }, day: { paddingTop: space.md } });
