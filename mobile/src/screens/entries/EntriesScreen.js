import { isViewer } from '@household-budget/entities';
import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { EntryList } from '../../features/entries/EntryList.js';
import { EntrySums } from '../../features/entries/EntrySums.js';
import { activeFilters, FilterChips } from '../../features/entries/FilterChips.js';
import { FilterSheet } from '../../features/entries/FilterSheet.js';
import { useEntryPages } from '../../features/entries/hooks.js';
import { SearchSuggestions } from '../../features/entries/SearchSuggestions.js';
import { useDirectory } from '../../shared/store/hooks.js';
import { Button, EmptyState, Input, Screen, Stack } from '../../shared/ui/index.js';

const isStillReading = (_, { query }) => query.isPlaceholderData;

/** Kept apart from the search box, so that a key shows at once and the list is drawn only when it has been read. */
const Matches = memo(function Matches({ query, filter, setText, setParams }) {
  const { find } = useDirectory();
  const { text } = filter;
  const isNarrowed = Boolean(text.trim()) || activeFilters(filter, find).length > 0;

  function narrowTo(suggested) {
    setText('');
    setParams(suggested);
  }

  const header = (
    <Stack>
      <SearchSuggestions text={text} onChoose={narrowTo} />
      <FilterChips filter={filter} onChange={setParams} />
      {isNarrowed && <EntrySums filter={filter} />}
    </Stack>
  );
  const empty = isNarrowed ? (
    <EmptyState icon="🔍" title="Nothing matches" message="Try other words or fewer filters." />
  ) : (
    <EmptyState
      icon="🧾"
      title="No entries yet"
      message="What the household spends and earns is listed here."
    />
  );
  return <EntryList query={query} header={header} empty={empty} />;
}, isStillReading);

export default function EntriesScreen({ navigation, route: { params } }) {
  const { me } = useDirectory();
  const [text, setText] = useState('');
  const [isChoosing, setChoosing] = useState(false);
  const { setParams } = navigation;
  const filter = { ...params, text };
  const query = useEntryPages(filter);
  const add = <Button label="Add entry" onPress={() => navigation.navigate('NewEntry')} />;

  return (
    <Screen title="Entries" scroll={false} footer={!isViewer(me) && add}>
      <Stack row gap="sm">
        <Input
          label="Search"
          placeholder="Shop, note, tag, item or amount"
          value={text}
          onChangeText={setText}
          autoCorrect={false}
          enterKeyHint="search"
          style={styles.search}
        />
        <Button variant="secondary" label="Filters" onPress={() => setChoosing(true)} />
      </Stack>
      <Matches {...{ query, filter, setParams, setText }} />
      {isChoosing && (
        <FilterSheet filter={params ?? {}} onChange={setParams} onClose={() => setChoosing(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { flex: 1, minWidth: 0 } });
