import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { SCREEN_MARGIN } from '../../constants/Tokens';
import useFolderActions from '../../hooks/lists/useFolderActions';
import useRowMetrics from '../../hooks/lists/useRowMetrics';
import useSpringValue from '../../hooks/useSpringValue';
import { getAccessibilityActionProps } from '../../libs/format/AccessibilityActions';
import GroupedItem from '../common/GroupedItem';
import Icon from '../common/Icon';
import IconBadge from '../common/IconBadge';
import ListRow from '../common/ListRow';

const CHEVRON_SIZE = 18;

/** A folder of tabs. A tap calls `onToggle(folderId)`, and a long press offers to rename or delete. */
function FolderRow({ folder, tabCount, isExpanded, isFirst, isLast, onToggle }) {
  const { t } = useTranslation();
  const { heightsByType } = useRowMetrics();
  const { showFolderActions } = useFolderActions();
  const chevronAngle = useSpringValue(isExpanded ? 90 : 0);
  const chevronStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${chevronAngle.get()}deg` }]
  }));
  const showActions = () => showFolderActions(folder);

  return (
    <GroupedItem isFirst={isFirst} isLast={isLast}>
      <ListRow
        title={folder.name}
        label={`${folder.name}, ${t('spacePicker.tabCount', { count: tabCount })}`}
        leading={<IconBadge iconName="folder" />}
        value={tabCount}
        aria-expanded={isExpanded}
        onPress={() => onToggle(folder.id)}
        onLongPress={showActions}
        {...getAccessibilityActionProps([
          { label: t('pageList.moreActions'), onPress: showActions }
        ])}
        style={[styles.row, { height: heightsByType.folder }]}
      />
      <Animated.View style={[styles.chevron, chevronStyle]}>
        <Icon name="chevron-forward" size={CHEVRON_SIZE} color="secondaryText" />
      </Animated.View>
    </GroupedItem>
  );
}

export default memo(FolderRow);

const styles = StyleSheet.create({
  row: { paddingRight: SCREEN_MARGIN + CHEVRON_SIZE + 6 },
  chevron: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: SCREEN_MARGIN,
    justifyContent: 'center',
    pointerEvents: 'none'
  }
});
