import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import SpaceListSheet from '../../components/spaces/SpaceListSheet';
import { parseIncomingLink } from '../../libs/domain/IncomingLink';
import { getDisplayHost } from '../../libs/domain/WebUrl';
import { selectRuleSpaceId, selectSpaceSequence } from '../../libs/store/Selectors';
import usePageOpener from '../browser/usePageOpener';
import useRuntime from '../useRuntime';
import useSheets from '../useSheets';
import useToast from '../useToast';

/** Returns the space that takes `url` without asking, or null. Private always asks. */
function selectAutomaticSpaceId(state, url) {
  if (state.isPrivateActive) return null;
  return selectRuleSpaceId(state, url) ?? (state.spaces.length === 1 ? state.spaces[0].id : null);
}

/** Opens links from other apps once their space is known, and then calls `onOpened`. */
export default function useIncomingLinks(onOpened) {
  const { t } = useTranslation();
  const { browserStore, interfaceStore } = useRuntime();
  const { showSheet } = useSheets();
  const { showToast } = useToast();
  const { openInSpace } = usePageOpener();
  const incomingLink = useStore(interfaceStore, (state) => state.incomingLink);

  const openLink = useEffectEvent(async (link) => {
    const { type, url } = parseIncomingLink(link);
    if (type === 'refused') showToast({ message: t('incomingLink.refused') });
    if (type !== 'url') return;

    const state = browserStore.getState();
    const spaceId =
      selectAutomaticSpaceId(state, url) ??
      (await showSheet(SpaceListSheet, {
        title: t('incomingLink.title'),
        message: getDisplayHost(url),
        spaces: selectSpaceSequence(state)
      }));
    if (spaceId && (await openInSpace(spaceId, url))) onOpened();
  });

  useEffect(() => {
    if (incomingLink === null) return;
    interfaceStore.setState({ incomingLink: null });
    openLink(incomingLink);
  }, [incomingLink, interfaceStore]);
}
