import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { MIN_TOUCH_SIZE, ROW_MIN_HEIGHT } from '../../constants/Tokens';
import useBrowserStore from '../../hooks/useBrowserStore';
import useSheets from '../../hooks/useSheets';
import { getAccessibilityActionProps } from '../../libs/format/AccessibilityActions';
import { selectIsSpaceLocked, selectOpenTabs } from '../../libs/store/Selectors';
import GroupedItem from '../common/GroupedItem';
import Icon from '../common/Icon';
import ListRow from '../common/ListRow';
import SpaceBadge from './SpaceBadge';

/** A space with a drag handle. A long press and VoiceOver offer `reorderActions` instead. */
export default function ReorderableSpaceRow({ space, reorderActions, onEdit }) {
  const { t } = useTranslation();
  const { showActions } = useSheets();
  const isLocked = useBrowserStore((state) => selectIsSpaceLocked(state, space.id));
  const tabCount = useBrowserStore((state) => selectOpenTabs(state, space.id).length);
  const editAction = {
    label: t('spaceEditor.editTitle'),
    iconName: 'pencil-outline',
    onPress: onEdit
  };

  return (
    <GroupedItem isFirst isLast>
      <ListRow
        title={space.name}
        subtitle={
          isLocked ? t('spacePicker.locked') : t('spacePicker.tabCount', { count: tabCount })
        }
        leading={<SpaceBadge space={space} size={40} />}
        trailingIconName={isLocked ? 'lock-closed' : 'chevron-forward'}
        onPress={onEdit}
        onLongPress={() =>
          showActions({ title: space.name, actions: [editAction, ...reorderActions] })
        }
        {...getAccessibilityActionProps(reorderActions)}
        control={
          reorderActions.length > 0 && (
            <Sortable.Handle>
              <View
                accessible
                role="img"
                aria-label={t('spaces.dragHandle', { name: space.name })}
                {...getAccessibilityActionProps(reorderActions)}
                style={styles.handle}
              >
                <Icon name="reorder-three" size={26} color="secondaryText" />
              </View>
            </Sortable.Handle>
          )
        }
        style={styles.row}
      />
    </GroupedItem>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 64, paddingLeft: 12 },
  handle: {
    width: MIN_TOUCH_SIZE,
    height: ROW_MIN_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center'
  }
});
