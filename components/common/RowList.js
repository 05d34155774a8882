import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import useRowMetrics from '../../hooks/lists/useRowMetrics';
import { SwipeGroupContext, createSwipeGroup } from '../../hooks/lists/useRowSwipe';
import useCardViewport from '../../hooks/useCardViewport';
import { useSpringConfig } from '../../hooks/useDeviceSettings';
import { getRowOffsets, getTopRowIndex } from '../../libs/domain/RowLayout';

/** The mounted rows span this many viewports. */
const WINDOW_SIZE = 5;
const TRANSITION_DURATION_MS = 220;

/**
 * A virtualized list of `rows`, each with a `key` and a `type` that `useRowMetrics` has a height
 * for. It opens scrolled to the row with `initialRowKey`, and rows spring to a new position.
 */
export default function RowList({ rows, renderRow, initialRowKey, testID }) {
  const { viewportStyle, contentStyle } = useCardViewport();
  const { heightsByType } = useRowMetrics();
  const { reduceMotion } = useSpringConfig();
  const frameHeight = useSafeAreaFrame().height;
  const listRef = useRef(null);
  const hasLayoutRef = useRef(false);
  const [swipeGroup] = useState(createSwipeGroup);
  const offsets = useMemo(() => getRowOffsets(rows, heightsByType), [rows, heightsByType]);
  const rowTransition = useMemo(
    () => LinearTransition.springify(TRANSITION_DURATION_MS).reduceMotion(reduceMotion),
    [reduceMotion]
  );

  // The frame is taller than the list, so a nonzero estimate always scrolls. FlatList would leave
  // the rows above `initialScrollIndex` blank if it did not.
  const [targetIndex] = useState(() => rows.findIndex((row) => row.key === initialRowKey));
  const [estimatedTopIndex, setEstimatedTopIndex] = useState(() =>
    getTopRowIndex(offsets, targetIndex, frameHeight)
  );

  function centerTargetRow({ nativeEvent: { layout } }) {
    if (hasLayoutRef.current) return;
    hasLayoutRef.current = true;
    if (targetIndex < 0 || offsets[targetIndex + 1] <= layout.height) return;
    const offset = (offsets[targetIndex] + offsets[targetIndex + 1] - layout.height) / 2;
    requestAnimationFrame(() => {
      listRef.current?.scrollToOffset({ offset, animated: false });
      // At index 0 FlatList keeps the first rows mounted, so a jump to the top is never blank.
      setEstimatedTopIndex(0);
    });
  }

  return (
    <SwipeGroupContext value={swipeGroup}>
      <View style={[styles.container, viewportStyle]}>
        <Animated.FlatList
          ref={listRef}
          testID={testID}
          data={rows}
          renderItem={({ item }) => (
            <View style={{ height: heightsByType[item.type] }}>{renderRow(item)}</View>
          )}
          getItemLayout={(_rows, index) => ({
            index,
            offset: offsets[index],
            length: offsets[index + 1] - offsets[index]
          })}
          initialScrollIndex={estimatedTopIndex}
          initialNumToRender={Math.ceil(frameHeight / heightsByType.page) + 1}
          windowSize={WINDOW_SIZE}
          itemLayoutAnimation={rowTransition}
          scrollEventThrottle={50}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          onLayout={centerTargetRow}
          onScrollBeginDrag={() => swipeGroup.setSwipedRow(null)}
          contentContainerStyle={[styles.content, contentStyle]}
        />
      </View>
    </SwipeGroupContext>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, marginTop: 4, overflow: 'hidden' },
  content: { paddingBottom: 16 }
});
