import { useEffect, useMemo, useState } from 'react';
import { createSuggestionIndex } from '../../libs/domain/Suggestions';
import {
  selectFavorites,
  selectHistory,
  selectOpenTabs,
  selectSpace
} from '../../libs/store/Selectors';
import useBrowserStore, { useBrowserStoreApi } from '../useBrowserStore';

/** Returns the suggestions of `spaceId` for `query`, best first. */
export default function useSuggestions(spaceId, query) {
  const store = useBrowserStoreApi();
  const historyStatus = useBrowserStore((state) => state.historyStatus);
  const [index, setIndex] = useState(null);

  // The index is built after the field has appeared, while the keyboard slides in.
  useEffect(() => {
    const timer = setTimeout(() => {
      const state = store.getState();
      setIndex(
        createSuggestionIndex({
          spaceId,
          history: selectHistory(state, spaceId),
          favorites: selectFavorites(state, spaceId),
          tabs: selectOpenTabs(state, spaceId),
          excludedTabId: selectSpace(state, spaceId).activeTabId,
          now: Date.now()
        })
      );
    });
    return () => clearTimeout(timer);
  }, [historyStatus, spaceId, store]);

  return useMemo(() => index?.search(query) ?? [], [index, query]);
}
