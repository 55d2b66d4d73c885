import { HeaderHeightContext, HeaderShownContext } from '@react-navigation/elements';
import { NavigationContext } from '@react-navigation/native';
import { createContext, useContext, useLayoutEffect } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space, useTheme } from '../theme/index.js';
import { BarRoom } from './Room.js';
import { ToastBar } from './ToastBar.js';

/** A node that every Screen below shows first. Above a Screen it would throw out the keyboard's offset. */
export const BannerContext = createContext(null);

function useHeader(title, headerRight) {
  const navigation = useContext(NavigationContext);
  useLayoutEffect(() => {
    if (title) navigation?.setOptions({ title });
  }, [navigation, title]);
  useLayoutEffect(() => {
    if (!headerRight) return;
    navigation?.setOptions({ headerRight: () => headerRight });
    return () => navigation?.setOptions({ headerRight: undefined });
  }, [navigation, headerRight]);
}

/** The frame of every screen. Pass `scroll={false}` when the content is a list that scrolls itself. */
export function Screen({ title, headerRight, scroll = true, footer, style, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const headerHeight = useContext(HeaderHeightContext) ?? 0;
  const hasHeader = useContext(HeaderShownContext);
  const banner = useContext(BannerContext);
  useHeader(title, headerRight);

  const safeArea = {
    paddingTop: hasHeader ? 0 : insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View role="main" style={[styles.fill, safeArea, { backgroundColor: colors.page }]}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={headerHeight} style={styles.fill}>
        {scroll ? (
          <ScrollView
            // A page with nothing to tap must still scroll by keyboard.
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.column, styles.scrolling, style]}
          >
            {banner}
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.column, styles.fixed, style]}>
            {banner}
            {children}
          </View>
        )}
        <ToastBar />
        {Boolean(footer) && (
          <View style={[styles.footer, { borderTopColor: colors.border }]}>
            <View style={[styles.column, styles.actions]}>
              <BarRoom largest={1.3}>{footer}</BarRoom>
            </View>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: size.page,
    alignSelf: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
  },
  scrolling: { flexGrow: 1, paddingTop: space.md, paddingBottom: space.xl },
  fixed: { flex: 1, paddingTop: space.md },
  footer: { borderTopWidth: 1 },
  actions: { gap: space.sm, paddingVertical: space.md },
});
