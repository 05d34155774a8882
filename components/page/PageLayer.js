import { memo, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useStore } from 'zustand';
import { BROWSER_LAYERS, RADII } from '../../constants/Tokens';
import useBrowserLayout from '../../hooks/browser/useBrowserLayout';
import usePageStatus, { useIsBarCollapsed } from '../../hooks/browser/usePageStatus';
import { useSpaceFadeStyle } from '../../hooks/browser/useSpaceSwipe';
import useBrowserStore, { useActions } from '../../hooks/useBrowserStore';
import useRuntime from '../../hooks/useRuntime';
import useSheetMotion from '../../hooks/useSheetMotion';
import { useThemeForColor } from '../../hooks/useTheme';
import { selectShownTabId } from '../../libs/browser/PageSelectors';
import { selectCurrentSpaceId, selectSpace } from '../../libs/store/Selectors';
import Scrim from '../common/Scrim';
import ThemeProvider from '../common/ThemeProvider';
import PreviewButtons from './PreviewButtons';
import PreviewHeader from './PreviewHeader';
import WebPage from './WebPage';

const PREVIEW_TOP_OFFSET = 44;
const LANDSCAPE_PREVIEW_TOP_OFFSET = -6;
const PREVIEW_STACK_OFFSET = 12;

/**
 * Positions one live page: in the page area, or in a sheet while `previewDepth` is above 0. Both
 * forms have the same element tree. A hidden page is transparent, since `display: 'none'` would
 * destroy its web view.
 */
function PageLayer({ session, previewDepth, isCovered }) {
  const { id, spaceId } = session;
  const { pagePool } = useRuntime();
  const actions = useActions();
  const { stripHeight, sideInset, barHeight, isLandscape } = useBrowserLayout();
  const colorHex = useBrowserStore((state) => selectSpace(state, spaceId)?.colorHex ?? null);
  const theme = useThemeForColor(colorHex);
  const isPreview = previewDepth > 0;
  const isShown = useBrowserStore((state) => isPreview || selectShownTabId(state, spaceId) === id);
  const isVisible = useBrowserStore((state) => isShown && selectCurrentSpaceId(state) === spaceId);
  const isActive = useStore(pagePool, (state) => isVisible && !state.isReaderOpen);
  const isBarCollapsed = useIsBarCollapsed(session);
  const isClosing = usePageStatus(session, (status) => status.isClosing);
  const fadeStyle = useSpaceFadeStyle(spaceId, isShown);

  const dismissPreview = () => session.status.setState({ isClosing: true });
  const discardPreview = useCallback(() => pagePool.discardSession(session), [pagePool, session]);
  const motion = useSheetMotion({
    isOpen: !isClosing,
    initialIsOpen: !isPreview,
    onDismiss: dismissPreview,
    onClosed: discardPreview
  });

  function leaveTab() {
    if (!session.initialLoad.isRestored) actions.closeTab(id);
    actions.showStartPanel(spaceId);
  }

  const previewOffset =
    (isLandscape ? LANDSCAPE_PREVIEW_TOP_OFFSET : PREVIEW_TOP_OFFSET) +
    PREVIEW_STACK_OFFSET * (previewDepth - 1);
  const frameStyle = isPreview
    ? [styles.sheet, { top: stripHeight + previewOffset, backgroundColor: theme.background }]
    : { top: stripHeight, bottom: isBarCollapsed ? 0 : barHeight };

  return (
    <ThemeProvider colorHex={colorHex}>
      <Animated.View
        role={isPreview ? 'dialog' : undefined}
        accessibilityViewIsModal={isPreview && !isCovered}
        aria-hidden={!isActive || isCovered}
        onAccessibilityEscape={isPreview ? dismissPreview : undefined}
        pointerEvents={isActive && !isClosing ? 'box-none' : 'none'}
        style={[
          StyleSheet.absoluteFill,
          isPreview && { zIndex: BROWSER_LAYERS.preview + previewDepth },
          fadeStyle
        ]}
      >
        {isPreview && <Scrim style={motion.scrimStyle} onDismiss={dismissPreview} />}
        <Animated.View
          onLayout={motion.measureSheet}
          style={[
            styles.frame,
            { left: sideInset, right: sideInset },
            frameStyle,
            motion.sheetStyle
          ]}
        >
          {isPreview && (
            <GestureDetector gesture={motion.createDragGesture()}>
              <View collapsable={false}>
                <PreviewHeader session={session} onDismiss={dismissPreview} />
              </View>
            </GestureDetector>
          )}
          <View style={[styles.page, isPreview && styles.previewPage]}>
            <WebPage
              session={session}
              isActive={isActive}
              onLeave={isPreview ? dismissPreview : leaveTab}
            />
          </View>
          {isPreview && <PreviewButtons session={session} />}
        </Animated.View>
      </Animated.View>
    </ThemeProvider>
  );
}

export default memo(PageLayer);

const styles = StyleSheet.create({
  frame: { position: 'absolute' },
  sheet: { bottom: 0, borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  page: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: RADII.page,
    borderTopRightRadius: RADII.page
  },
  previewPage: {
    marginHorizontal: 12,
    borderBottomLeftRadius: RADII.page,
    borderBottomRightRadius: RADII.page
  }
});
