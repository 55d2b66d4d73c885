import { Pressable, StyleSheet, View } from 'react-native';
import { choiceKeys } from '../platform/keys';
import { useAction } from './useAction.js';

/** The base of everything tappable. Without `onPress` it is a plain view. */
export function Touchable({ onPress, role = 'button', disabled, style, children, ...props }) {
  const [run] = useAction(onPress);
  if (!onPress) return <View style={style}>{children}</View>;

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={run}
      onKeyDown={role === 'button' ? undefined : choiceKeys(run)}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.45 } });
