import { useTranslation } from 'react-i18next';
import useBrowserStore from '../../hooks/useBrowserStore';
import { usePresentedSheet } from '../../hooks/useSheets';
import { getSpaceName } from '../../libs/format/SpaceName';
import { selectIsSpaceLocked, selectOpenTabs } from '../../libs/store/Selectors';
import ActionList from '../common/ActionList';
import IconBadge from '../common/IconBadge';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import Sheet from '../common/Sheet';
import SheetHeader from '../common/SheetHeader';
import SpaceBadge from './SpaceBadge';

function SpaceRow({ space, isSelected }) {
  const { t } = useTranslation();
  const { closeSheet } = usePresentedSheet();
  const isLocked = useBrowserStore((state) => selectIsSpaceLocked(state, space.id));
  const tabCount = useBrowserStore((state) => selectOpenTabs(state, space.id).length);
  const unselectedIconName = isLocked ? 'lock-closed' : undefined;
  return (
    <ListRow
      title={getSpaceName(space, t)}
      subtitle={isLocked ? t('spacePicker.locked') : t('spacePicker.tabCount', { count: tabCount })}
      leading={<SpaceBadge space={space} />}
      trailingIconName={isSelected ? 'checkmark' : unselectedIconName}
      isHighlighted={isSelected}
      aria-selected={isSelected}
      onPress={() => closeSheet(space.id)}
    />
  );
}

/** Aligns an action's row with the rows of the spaces. */
function addBadge({ iconName, ...action }) {
  return { ...action, leading: <IconBadge iconName={iconName} /> };
}

/** Lists `spaces`, then optional `actions`. The sheet resolves with the chosen space's id. */
export default function SpaceListSheet({ title, message, spaces, selectedSpaceId, actions }) {
  return (
    <Sheet header={<SheetHeader title={title} message={message} />}>
      <ListGroup>
        {spaces.map((space) => (
          <SpaceRow key={space.id} space={space} isSelected={space.id === selectedSpaceId} />
        ))}
      </ListGroup>
      {actions && <ActionList actions={actions.map(addBadge)} separatorInset={60} />}
    </Sheet>
  );
}
