import { useTranslation } from 'react-i18next';
import IconBadge from '../common/IconBadge';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import FavoritesSection from '../favorites/FavoritesSection';

const PRIVATE_FACT_ICON_NAMES = { history: 'time', logins: 'key', erased: 'flame' };

/**
 * What a space offers before a page is chosen: its favorites, or what Private means. Without
 * `hasHints` it shows only existing favorites.
 */
export default function StartContent({ space, hasHints = true, onEditFavorites }) {
  const { t } = useTranslation();
  if (!space.isPrivate) {
    return <FavoritesSection spaceId={space.id} hasHints={hasHints} onEdit={onEditFavorites} />;
  }
  if (!hasHints) return null;

  return (
    <ListGroup>
      {Object.entries(PRIVATE_FACT_ICON_NAMES).map(([fact, iconName]) => (
        <ListRow
          key={fact}
          title={t(`privateFact.${fact}.title`)}
          subtitle={t(`privateFact.${fact}.message`)}
          leading={<IconBadge iconName={iconName} />}
          isMultiline
        />
      ))}
    </ListGroup>
  );
}
