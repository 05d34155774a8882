import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { MAX_CONTENT_WIDTH, RADII, SCREEN_MARGIN } from '../../constants/Tokens';
import useContentInsets from '../../hooks/useContentInsets';
import useSheetMotion from '../../hooks/useSheetMotion';
import { usePresentedSheet } from '../../hooks/useSheets';
import useTheme from '../../hooks/useTheme';
import Grabber from './Grabber';
import KeyboardSpacer from './KeyboardSpacer';
import Scrim from './Scrim';

/**
 * A slide-up sheet, presented through `useSheets`. `children` scroll under the fixed `header`. The
 * header always drags the sheet; the content does too while it has nothing to scroll.
 */
export default function Sheet({ header, children }) {
  const theme = useTheme();
  const { top } = useContentInsets();
  const { isOpen, closeSheet, onClosed } = usePresentedSheet();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const dismissSheet = () => closeSheet();
  const motion = useSheetMotion({ isOpen, onDismiss: dismissSheet, onClosed });
  const isScrollable = contentHeight > viewportHeight + 1;

  return (
    <View
      role="dialog"
      aria-modal={isOpen}
      collapsable={false}
      accessibilityViewIsModal={isOpen}
      aria-hidden={!isOpen}
      onAccessibilityEscape={dismissSheet}
      style={[styles.container, { paddingTop: top + 8 }, !isOpen && styles.closing]}
    >
      <Scrim style={motion.scrimStyle} onDismiss={dismissSheet} />
      <Animated.View
        onLayout={motion.measureSheet}
        style={[styles.sheet, { backgroundColor: theme.background }, motion.sheetStyle]}
      >
        <GestureDetector gesture={motion.createDragGesture()}>
          <View collapsable={false} style={styles.header}>
            <Grabber />
            {header}
          </View>
        </GestureDetector>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
          onContentSizeChange={(_width, height) => setContentHeight(height)}
          style={styles.scrollView}
        >
          <GestureDetector gesture={motion.createDragGesture().enabled(!isScrollable)}>
            <View collapsable={false} style={styles.content}>
              {children}
            </View>
          </GestureDetector>
        </ScrollView>
        <KeyboardSpacer />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, justifyContent: 'flex-end', alignItems: 'center' },
  closing: { pointerEvents: 'none' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet
  },
  header: { paddingHorizontal: SCREEN_MARGIN },
  scrollView: { flexGrow: 0, marginHorizontal: SCREEN_MARGIN, borderRadius: RADII.group },
  content: { gap: 12, paddingBottom: 4 }
});
