import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, useTheme } from '../theme/index.js';
import { Button } from './Button.js';
import { Text } from './Text.js';

// What React Navigation expects. Any other height would make it draw the screen again.
const HEIGHT = 64;

/** A browser's bar, as a stack's `header`. Phones have their own. */
export function NavigationBar({ back, navigation, options: { title, headerRight } }) {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const safeArea = { height: HEIGHT + top, paddingTop: top, paddingLeft: left, paddingRight: right };
  return (
    <View style={[styles.bar, safeArea, { backgroundColor: colors.page, borderBottomColor: colors.border }]}>
      {back && (
        <Button
          variant="link"
          tone="neutral"
          icon="back"
          iconOnly
          label="Go back"
          series="back"
          onPress={navigation.goBack}
        />
      )}
      <View style={[styles.title, !back && styles.first]}>
        {Boolean(title) && (
          <Text variant="heading" role="heading" aria-level={1} numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {title}
          </Text>
        )}
      </View>
      <View style={styles.actions}>{headerRight?.()}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.xs, borderBottomWidth: 1 },
  title: { flex: 1 },
  first: { paddingLeft: space.lg },
  actions: { flexDirection: 'row', alignItems: 'center', maxWidth: '60%' },
});
