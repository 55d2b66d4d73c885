import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { createContext } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isDetached, SheetWindow } from '../platform/SheetWindow';
import { radius, size, space, useTheme } from '../theme/index.js';
import { Button } from './Button.js';
import { WholeRoom } from './Room.js';
import { Text } from './Text.js';
import { ToastBar } from './ToastBar.js';

export const InSheetContext = createContext(false);

const ANIMATION = { duration: 200 };
const TALL = ['90%'];

/**
 * Open for as long as it is rendered. It sits in a Modal, which keeps the screen's contexts, holds
 * the focus, and closes on Escape and on Android's back. A `tall` sheet keeps its height as its content changes.
 * Given `onHidden`, it hides and then calls that.
 */
export function Sheet({ title, onClose, onHidden, tall, draggable = true, children }) {
  const { colors, dark } = useTheme();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const surface = [styles.surface, { backgroundColor: dark ? colors.card : colors.page }];
  const marginHorizontal = Math.max(insets.left, insets.right, (width - size.page) / 2);
  return (
    <SheetWindow aria-label={title} visible={!onHidden} onDismiss={onHidden} onRequestClose={onClose}>
      <WholeRoom>
        <GestureHandlerRootView style={[styles.fill, { backgroundColor: colors.scrim }]}>
          {/* With any tabIndex, a browser would put the focus here first. */}
          <Pressable aria-hidden tabIndex={null} onPress={onClose} style={StyleSheet.absoluteFill} />
          <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            animationConfigs={ANIMATION}
            backgroundComponent={null}
            handleComponent={null}
            enableDynamicSizing={!tall}
            snapPoints={tall ? TALL : undefined}
            detached={isDetached}
            enableOverDrag={false}
            enablePanDownToClose
            enableContentPanningGesture={draggable}
            keyboardBlurBehavior="restore"
            topInset={insets.top + space.lg}
            onClose={onClose}
            style={[surface, { marginHorizontal }]}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View
                onAccessibilityEscape={onClose}
                style={[styles.content, { paddingBottom: insets.bottom + space.lg }]}
              >
                <View style={styles.header}>
                  <Text
                    variant="title"
                    role="heading"
                    aria-level={2}
                    numberOfLines={4}
                    maxFontSizeMultiplier={1.5}
                    style={styles.title}
                  >
                    {title}
                  </Text>
                  <Button variant="link" tone="muted" iconOnly icon="close" label="Close" onPress={onClose} />
                </View>
                <InSheetContext value>{children}</InSheetContext>
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
          {/* The sheet hides the screen's toast, and a failure must not go unseen. */}
          <View style={[styles.failure, { top: insets.top }]}>
            <ToastBar tone="negative" />
          </View>
        </GestureHandlerRootView>
      </WholeRoom>
    </SheetWindow>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  title: { flex: 1, minWidth: 0 },
  failure: { position: 'absolute', start: 0, end: 0, pointerEvents: 'none' },
  surface: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet, overflow: 'hidden' },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.md },
  header: { flexDirection: 'row', alignItems: 'center', marginEnd: -space.md },
});
