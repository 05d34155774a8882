import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import useContentInsets from '../../hooks/useContentInsets';
import { getDisplayHost } from '../../libs/domain/WebUrl';
import { getAccessibilityActionProps } from '../../libs/format/AccessibilityActions';
import Favicon from '../browser/Favicon';
import Tile from '../common/Tile';

const MIN_COLUMN_WIDTH = 84;
/** The visible part of the next tile when the row scrolls. */
const OVERFLOW_COLUMN_FRACTION = 0.45;
const SHADOW_SIZE = 10;

const PinnedTile = memo(function PinnedTile({ tab, isActive, width, handlers }) {
  const { t } = useTranslation();
  const showPageActions = () => handlers.showPageActions(tab);
  return (
    <Tile
      title={tab.title || getDisplayHost(tab.url)}
      isSelected={isActive}
      aria-selected={isActive}
      onPress={() => handlers.openPage(tab)}
      onLongPress={showPageActions}
      {...getAccessibilityActionProps([
        { label: t('tabActions.close'), onPress: () => handlers.removePage(tab) },
        { label: t('pageList.moreActions'), onPress: showPageActions }
      ])}
      style={{ width }}
    >
      <Favicon spaceId={tab.spaceId} url={tab.url} size={36} />
    </Tile>
  );
});

/** The pinned `tabs` as one virtualized row of tiles, which opens scrolled to the active tab. */
function PinnedTabsRow({ tabs, activeTabId, handlers }) {
  const { width } = useContentInsets();
  const columnCount = Math.floor(width / MIN_COLUMN_WIDTH);
  const isScrollable = tabs.length > columnCount;
  const columnWidth = width / (columnCount + (isScrollable ? OVERFLOW_COLUMN_FRACTION : 0));
  const [initialIndex] = useState(() => {
    const activeIndex = tabs.findIndex((tab) => tab.id === activeTabId);
    return Math.max(0, activeIndex - columnCount + 1);
  });

  return (
    <FlatList
      horizontal
      data={tabs}
      renderItem={({ item }) => (
        <PinnedTile
          tab={item}
          isActive={item.id === activeTabId}
          width={columnWidth}
          handlers={handlers}
        />
      )}
      getItemLayout={(_tabs, index) => ({
        index,
        length: columnWidth,
        offset: index * columnWidth
      })}
      initialScrollIndex={initialIndex}
      initialNumToRender={columnCount + 2}
      windowSize={3}
      alwaysBounceHorizontal={false}
      scrollsToTop={false}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

export default memo(PinnedTabsRow);

const styles = StyleSheet.create({
  list: { marginTop: -SHADOW_SIZE },
  content: { paddingTop: SHADOW_SIZE }
});
