import { foldText } from '@household-budget/entities';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../theme/index.js';
import { Chip } from '../Chip.js';
import { Input } from '../Input.js';
import { Field } from './Field.js';
import { useForm, useFormField } from './FormContext.js';

const MOST_SUGGESTIONS = 6;
const SECURE = { autoCapitalize: 'none', autoCorrect: false };

function matching(suggestions, text) {
  const typed = foldText(text);
  return suggestions
    .filter((item) => item !== text && foldText(item).includes(typed))
    .slice(0, MOST_SUGGESTIONS);
}

/** Other props go to the TextInput. With `submitOnEnter`, the keyboard's Go key submits the form. */
export function TextField({
  name,
  label,
  hint,
  action,
  grow,
  secure,
  submitOnEnter,
  suggestions = [],
  onChange,
  ...props
}) {
  const inputRef = useRef(null);
  const { submit } = useForm();
  const { value, setValue, error } = useFormField(name, inputRef, onChange);
  const [revealed, setRevealed] = useState(false);
  const text = String(value ?? '');
  const offered = matching(suggestions, text);
  const reveal = { label: revealed ? 'Hide' : 'Show', onPress: () => setRevealed(!revealed) };

  return (
    <Field {...{ label, hint, error, grow }} action={action ?? (secure && reveal)}>
      <Input
        ref={inputRef}
        label={label}
        invalid={Boolean(error)}
        value={text}
        onChangeText={setValue}
        secureTextEntry={secure && !revealed}
        {...(secure && SECURE)}
        {...(submitOnEnter && { enterKeyHint: 'go', onSubmitEditing: () => submit() })}
        {...props}
      />
      {offered.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.suggestions}
        >
          {offered.map((item) => (
            <Chip key={item} label={item} onPress={() => setValue(item)} />
          ))}
        </ScrollView>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ suggestions: { gap: space.sm } });
