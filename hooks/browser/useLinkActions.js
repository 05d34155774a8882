import { createElement } from 'react';
import { useTranslation } from 'react-i18next';
import PageHeader from '../../components/browser/PageHeader';
import SpaceListSheet from '../../components/spaces/SpaceListSheet';
import { selectSpaceSequence } from '../../libs/store/Selectors';
import useRuntime from '../useRuntime';
import useServices from '../useServices';
import useSheets from '../useSheets';
import usePageOpener from './usePageOpener';

/** Returns `showLinkActions({ url, text })`: the menu for a long press on a link in `spaceId`. */
export default function useLinkActions(spaceId) {
  const { t } = useTranslation();
  const { browserStore, pagePool } = useRuntime();
  const { haptics, sharing } = useServices();
  const { showActions, showSheet } = useSheets();
  const { openInNewTab, openInSpace } = usePageOpener();

  async function openInOtherSpace(url) {
    const otherSpaceId = await showSheet(SpaceListSheet, {
      title: t('incomingLink.title'),
      spaces: selectSpaceSequence(browserStore.getState()).filter((space) => space.id !== spaceId)
    });
    if (otherSpaceId) openInSpace(otherSpaceId, url);
  }

  return function showLinkActions({ url, text }) {
    haptics.playLightImpact();
    return showActions({
      header: createElement(PageHeader, { spaceId, url, title: text }),
      actions: [
        {
          label: t('link.preview'),
          iconName: 'eye-outline',
          onPress: () => pagePool.openPreview({ url })
        },
        {
          label: t('link.openInNewTab'),
          iconName: 'add-circle-outline',
          onPress: () => openInNewTab(url)
        },
        {
          label: t('link.openInOtherSpace'),
          iconName: 'swap-horizontal-outline',
          hasDisclosure: true,
          onPress: () => openInOtherSpace(url)
        },
        {
          label: t('common.share'),
          iconName: 'share-outline',
          onPress: () => sharing.shareUrl(url)
        }
      ]
    });
  };
}
