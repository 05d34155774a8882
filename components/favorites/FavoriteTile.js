import Favicon from '../browser/Favicon';
import Tile from '../common/Tile';
import OptionsBadge from './OptionsBadge';

/** `handlers` come from `useFavoriteActions`. While `isEditing`, a tap opens the menu. */
export default function FavoriteTile({ favorite, handlers, isEditing = false }) {
  return (
    <Tile
      title={favorite.title}
      onPress={isEditing ? handlers.showMenu : handlers.openFavorite}
      onLongPress={isEditing ? undefined : handlers.showMenu}
      {...handlers.accessibilityProps}
    >
      <Favicon spaceId={favorite.spaceId} url={favorite.url} size={36} />
      {isEditing && <OptionsBadge />}
    </Tile>
  );
}
