import { foldText } from '@household-budget/entities';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../theme/index.js';
import { Chip } from '../Chip.js';

const MOST_SUGGESTIONS = 6;

function matching(suggestions, text) {
  const typed = foldText(text);
  return suggestions
    .filter((item) => item !== text && foldText(item).includes(typed))
    .slice(0, MOST_SUGGESTIONS);
}

/** A line of chips for the `items` that hold `text`. */
export function Suggestions({ items, text, onChoose }) {
  const offered = matching(items, text);
  if (offered.length === 0) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.line}
      contentContainerStyle={styles.chips}
    >
      {offered.map((item) => (
        <Chip key={item} label={item} onPress={() => onChoose(item)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ line: { flexGrow: 0 }, chips: { gap: space.sm } });
