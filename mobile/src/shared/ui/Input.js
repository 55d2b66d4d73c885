import { createContext, useContext } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { SheetTextInput } from '../platform/SheetTextInput';
import { radius, size, space, typography, useTheme } from '../theme/index.js';
import { useScaledText } from './Room.js';
import { InSheetContext } from './Sheet.js';

/** The `id` and `text` of the hint or error that goes with the input below. */
export const NoteContext = createContext(null);

/** The outline that every kind of input shares. */
export function useInputBox(invalid) {
  const { colors } = useTheme();
  const borderColor = invalid ? colors.negative.text : colors.inputEdge;
  return [styles.box, { backgroundColor: colors.raised, borderColor }];
}

/** A bare text box, for searches and the like. `label` is read out but not shown. */
export function Input({ label, invalid, style, ...props }) {
  const { colors } = useTheme();
  const box = useInputBox(invalid);
  const Box = useContext(InSheetContext) ? SheetTextInput : TextInput;
  const note = useContext(NoteContext);
  const scaled = useScaledText(
    [box, styles.text, { color: colors.text }, props.multiline && styles.multiline, style],
    props,
  );
  return (
    <Box
      aria-label={label}
      aria-invalid={invalid}
      aria-describedby={note?.id}
      accessibilityHint={note?.text}
      placeholderTextColor={colors.muted}
      {...props}
      {...scaled}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    minWidth: 0,
    minHeight: size.control,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  text: { fontSize: typography.body.fontSize },
  multiline: { minHeight: 88, paddingVertical: space.md, textAlignVertical: 'top' },
});
