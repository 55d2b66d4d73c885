import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { radius, space, useTheme } from '../theme/index.js';
import { OnFillContext, Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** A screen's leading figure. All text inside turns white. */
export function HeroCard({ label, value, detail, children, ...props }) {
  const { colors } = useTheme();
  return (
    <Touchable {...props}>
      <LinearGradient colors={colors.hero} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={styles.card}>
        <OnFillContext value>
          {Boolean(label) && <Text variant="caption">{label}</Text>}
          {value != null && <Text variant="display">{value}</Text>}
          {Boolean(detail) && <Text variant="caption">{detail}</Text>}
          {children}
        </OnFillContext>
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({ card: { gap: 2, padding: space.lg, borderRadius: radius.card } });
