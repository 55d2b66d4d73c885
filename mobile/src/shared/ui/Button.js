import { ActivityIndicator, StyleSheet } from 'react-native';
import { radius, size, space, useTheme } from '../theme/index.js';
import { Icon } from './Icon.js';
import { Text, useToneColor } from './Text.js';
import { Touchable } from './Touchable.js';
import { useAction } from './useAction.js';

const TEXT_TONES = { primary: 'onFill', danger: 'onFill', secondary: 'neutral', link: 'primary' };

/** With `iconOnly`, the label is read out but not shown. With `grow`, it shares a row's spare width. */
export function Button({
  label,
  icon,
  iconOnly,
  variant = 'primary',
  tone,
  busy,
  grow,
  onPress,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const [run, running] = useAction(onPress);
  const waiting = Boolean(busy || running);
  const textTone = tone ?? TEXT_TONES[variant];
  const textColor = useToneColor(textTone);
  // A phrase gives way to the next button by taking a second line. A single word would break in two.
  const mayWrap = !iconOnly && variant !== 'link' && label.includes(' ');
  const surface = {
    primary: { backgroundColor: colors.primary.fill },
    danger: { backgroundColor: colors.negative.fill },
    secondary: { backgroundColor: colors.raised, borderColor: colors.outline, borderWidth: 1 },
    link: styles.link,
  }[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={waiting}
      onPress={() => !waiting && run()}
      style={[
        styles.button,
        surface,
        iconOnly && styles.square,
        grow && styles.grow,
        mayWrap && styles.shrink,
        style,
      ]}
      {...props}
    >
      {waiting && <ActivityIndicator aria-hidden color={textColor} style={StyleSheet.absoluteFill} />}
      {icon && !waiting && <Icon name={icon} tone={textTone} size={iconOnly ? 22 : 18} />}
      {!iconOnly && (
        <Text
          variant="strong"
          tone={textTone}
          align={icon && variant === 'link' ? undefined : 'center'}
          style={[styles.shrink, waiting && styles.hidden]}
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minWidth: size.target,
    minHeight: size.control,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  link: { minHeight: size.target, paddingHorizontal: 0 },
  square: { width: size.control, paddingHorizontal: 0 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
