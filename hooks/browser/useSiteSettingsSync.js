import { useEffect, useRef } from 'react';
import { DEFAULT_TEXT_SIZE_PERCENTAGE } from '../../constants/SettingOptions';
import { getDisplayHost } from '../../libs/domain/WebUrl';
import { buildTextSizeScript } from '../../libs/pageScripts';
import { selectSiteSettings } from '../../libs/store/Selectors';
import useBrowserStore from '../useBrowserStore';
import usePageStatus from './usePageStatus';

/** Applies the site's text size to each document of `session`, and reloads when its mode changes. */
export default function useSiteSettingsSync(session) {
  const host = usePageStatus(session, ({ url }) => getDisplayHost(url ?? ''));
  const commitCount = usePageStatus(session, (status) => status.commitCount);
  const { textSizePercentage, isDesktop } = useBrowserStore((state) =>
    selectSiteSettings(state, session.spaceId, host)
  );
  const isTextSizeInUse = useRef(false);
  const loadedMode = useRef({ host, isDesktop });

  useEffect(() => {
    // Once a size was applied, a document from the back-forward cache may need it reset.
    isTextSizeInUse.current ||= textSizePercentage !== DEFAULT_TEXT_SIZE_PERCENTAGE;
    if (isTextSizeInUse.current) session.injectScript(buildTextSizeScript(textSizePercentage));
  }, [commitCount, session, textSizePercentage]);

  useEffect(() => {
    const previousMode = loadedMode.current;
    loadedMode.current = { host, isDesktop };
    if (previousMode.host === host && previousMode.isDesktop !== isDesktop) session.reloadPage();
  }, [host, isDesktop, session]);
}
