import { useTranslation } from 'react-i18next';
import AddFavoriteSheet from '../../components/favorites/AddFavoriteSheet';
import { selectActiveTab, selectFavoriteByUrl } from '../../libs/store/Selectors';
import { useBrowserStoreApi } from '../useBrowserStore';
import useSheets from '../useSheets';
import useToast from '../useToast';

/** Returns `promptNewFavorite()`, prefilled with the current page unless that is a favorite. */
export default function useAddFavorite(spaceId, folderId = null) {
  const { t } = useTranslation();
  const store = useBrowserStoreApi();
  const { showSheet } = useSheets();
  const { showToast } = useToast();

  return async function promptNewFavorite() {
    const state = store.getState();
    const tab = selectActiveTab(state, spaceId);
    const isAdded = await showSheet(AddFavoriteSheet, {
      page: tab && !selectFavoriteByUrl(state, spaceId, tab.url) ? tab : undefined,
      onSubmit: ({ url, title }) => state.actions.addFavorite(spaceId, { url, title, folderId })
    });
    if (isAdded) showToast({ message: t('favorites.added') });
  };
}
