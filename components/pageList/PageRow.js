import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN } from '../../constants/Tokens';
import useRowMetrics from '../../hooks/lists/useRowMetrics';
import useTheme from '../../hooks/useTheme';
import { getDisplayHost } from '../../libs/domain/WebUrl';
import { getAccessibilityActionProps } from '../../libs/format/AccessibilityActions';
import Favicon from '../browser/Favicon';
import GroupedItem from '../common/GroupedItem';
import IconButton from '../common/IconButton';
import SwipeableRow from '../common/SwipeableRow';
import PageRowText from './PageRowText';

/**
 * An open tab, an archived tab or a visit in a `RowList`. `handlers` is a stable
 * `{ openPage, removePage, showPageActions }`, each called with `page`. `textProps` go to
 * `PageRowText`.
 */
function PageRow({ page, handlers, isFirst, isLast, isActive, isNested, ...textProps }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const { heightsByType } = useRowMetrics();
  const host = getDisplayHost(page.url);
  const title = page.title || host;
  const isOpenTab = page.state === 'open';
  const removeLabel = isOpenTab ? t('tabActions.close') : t('common.delete');
  const removePage = () => handlers.removePage(page);
  const showPageActions = () => handlers.showPageActions(page);
  const { elapsedTime, warning, clockTime } = textProps;

  const renderContent = (isSwiped) => (
    <View style={[styles.row, { backgroundColor: isActive ? theme.fill : theme.surface }]}>
      <Pressable
        role="button"
        aria-label={[page.title, host, elapsedTime, warning, clockTime].filter(Boolean).join(', ')}
        aria-selected={isActive}
        onPress={isSwiped ? undefined : () => handlers.openPage(page)}
        onLongPress={showPageActions}
        {...getAccessibilityActionProps([
          { label: removeLabel, onPress: removePage },
          { label: t('pageList.moreActions'), onPress: showPageActions }
        ])}
        style={({ pressed }) => [
          styles.content,
          { height: heightsByType.page },
          isNested && styles.nestedContent,
          isOpenTab && styles.contentBeforeButton,
          pressed && { backgroundColor: theme.separator }
        ]}
      >
        <Favicon spaceId={page.spaceId} url={page.url} />
        <PageRowText title={title} host={host} isEmphasized={isActive} {...textProps} />
      </Pressable>
      {isOpenTab && !isSwiped && (
        <IconButton
          iconName="close"
          iconSize={19}
          color="secondaryText"
          label={t('tabActions.closeNamed', { title })}
          onPress={removePage}
          style={styles.closeButton}
        />
      )}
    </View>
  );

  return (
    <GroupedItem isFirst={isFirst} isLast={isLast}>
      <SwipeableRow
        rowId={page.id}
        label={removeLabel}
        iconName={isOpenTab ? 'close' : 'trash-outline'}
        onRemove={removePage}
      >
        {renderContent}
      </SwipeableRow>
    </GroupedItem>
  );
}

export default memo(PageRow);

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: SCREEN_MARGIN
  },
  nestedContent: { paddingLeft: 2 * SCREEN_MARGIN },
  contentBeforeButton: { paddingRight: 38 },
  closeButton: { position: 'absolute', right: 2 }
});
