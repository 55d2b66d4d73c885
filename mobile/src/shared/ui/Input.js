import { useContext } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { SheetTextInput } from '../platform/SheetTextInput';
import { enlarged } from '../platform/textSize';
import { radius, size, space, typography, useTheme } from '../theme/index.js';
import { InSheetContext } from './Sheet.js';

/** The outline that every kind of input shares. */
export function useInputBox(invalid) {
  const { colors } = useTheme();
  const borderColor = invalid ? colors.negative.text : colors.outline;
  return [styles.box, { backgroundColor: colors.raised, borderColor }];
}

/** A bare text box, for searches and the like. `label` is read out but not shown. */
export function Input({ label, invalid, style, ...props }) {
  const { colors } = useTheme();
  const box = useInputBox(invalid);
  const Box = useContext(InSheetContext) ? SheetTextInput : TextInput;
  return (
    <Box
      aria-label={label}
      aria-invalid={invalid}
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.muted}
      style={enlarged(
        [box, styles.text, { color: colors.text }, props.multiline && styles.multiline, style],
        props,
      )}
      {...props}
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
