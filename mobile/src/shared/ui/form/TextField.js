import { useRef, useState } from 'react';
import { Input } from '../Input.js';
import { Field } from './Field.js';
import { useEnterToSubmit, useFormField } from './FormContext.js';
import { Suggestions } from './Suggestions.js';

const SECURE = { autoCapitalize: 'none', autoCorrect: false };

/** Other props go to the TextInput. With `submitOnEnter`, a phone's Return key submits the form too. */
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
  const onEnter = useEnterToSubmit(submitOnEnter);
  const { value, setValue, error } = useFormField(name, inputRef, onChange);
  const [revealed, setRevealed] = useState(false);
  const text = String(value ?? '');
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
        {...(!props.multiline && onEnter)}
        {...props}
      />
      <Suggestions items={suggestions} text={text} onChoose={setValue} />
    </Field>
  );
}
