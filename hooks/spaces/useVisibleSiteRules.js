import { useMemo } from 'react';
import { isSpaceLocked } from '../../libs/domain/Spaces';
import useBrowserStore from '../useBrowserStore';

/** Returns the `rules` (`{ host, space }`, by host) of unlocked spaces, and the `lockedSpaces`. */
export default function useVisibleSiteRules() {
  const siteRules = useBrowserStore((state) => state.siteRules);
  const spaces = useBrowserStore((state) => state.spaces);
  const unlockedSpaceIds = useBrowserStore((state) => state.unlockedSpaceIds);

  return useMemo(() => {
    const lockedSpaces = spaces.filter((space) => isSpaceLocked(space, unlockedSpaceIds));
    const rules = siteRules
      .map(({ host, spaceId }) => ({ host, space: spaces.find((space) => space.id === spaceId) }))
      .filter(({ space }) => !lockedSpaces.includes(space))
      .sort((first, second) => (first.host < second.host ? -1 : 1));
    return { rules, lockedSpaces };
  }, [siteRules, spaces, unlockedSpaceIds]);
}
