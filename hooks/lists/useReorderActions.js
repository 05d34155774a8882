import { useTranslation } from 'react-i18next';
import useDeviceSettings from '../useDeviceSettings';

/**
 * `moveRecord(records, fromIndex, toIndex)` calls `onReorder` with the ids in their new order.
 * `getReorderActions(records, index)` lists the possible moves, as the alternative to dragging.
 */
export default function useReorderActions(onReorder) {
  const { t } = useTranslation();
  const { announce } = useDeviceSettings();

  function moveRecord(records, fromIndex, toIndex) {
    const ids = records.map((record) => record.id);
    ids.splice(toIndex, 0, ...ids.splice(fromIndex, 1));
    onReorder(ids);
    announce(t('reorder.position', { position: toIndex + 1, total: ids.length }));
  }

  function getReorderActions(records, index) {
    const lastIndex = records.length - 1;
    const buildAction = (label, iconName, toIndex) => ({
      label,
      iconName,
      onPress: () => moveRecord(records, index, toIndex)
    });
    return [
      index > 1 && buildAction(t('reorder.first'), 'play-skip-back-outline', 0),
      index > 0 && buildAction(t('reorder.previous'), 'arrow-back', index - 1),
      index < lastIndex && buildAction(t('reorder.next'), 'arrow-forward', index + 1),
      index < lastIndex - 1 &&
        buildAction(t('reorder.last'), 'play-skip-forward-outline', lastIndex)
    ].filter(Boolean);
  }

  return { moveRecord, getReorderActions };
}
