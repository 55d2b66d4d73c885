import { useId } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { choiceKeys } from '../platform/keys';
import { isStrayTap } from './strayTaps.js';
import { useAction } from './useAction.js';

/** The base of everything tappable. Without `onPress` it is a plain view. Those of one `series` may be tapped in a run. */
export function Touchable({ onPress, role = 'button', series, disabled, style, children, ...props }) {
  const [run] = useAction(onPress);
  const id = useId();
  if (!onPress) return <View style={style}>{children}</View>;

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={(event) => isStrayTap(series ?? id, event) || run()}
      onKeyDown={role === 'button' ? undefined : choiceKeys(run)}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.45 } });
