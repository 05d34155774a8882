import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import usePageEvents from '../../hooks/browser/usePageEvents';
import usePageStatus from '../../hooks/browser/usePageStatus';
import useSiteSettingsSync from '../../hooks/browser/useSiteSettingsSync';
import useBrowserStore from '../../hooks/useBrowserStore';
import { PAGE_SCRIPT } from '../../libs/pageScripts';
import { selectDesktopHosts } from '../../libs/store/Selectors';
import LoadErrorPanel from './LoadErrorPanel';
import PageCover from './PageCover';
import SpaceWebView from './SpaceWebView';

/** The web view of `session`, and the panel that replaces it after an error. */
export default function WebPage({ session, isActive, onLeave }) {
  const { attachWebView } = session;
  const { url: initialUrl, popupIdentifier } = session.initialLoad;
  const error = usePageStatus(session, (status) => status.error);
  // A retry may need to show a sign-in prompt while the error is still displayed.
  const isUnderError = usePageStatus(session, (status) => !!status.error && !status.isLoading);
  // A script can write into a child window that never commits.
  const isBlank = usePageStatus(
    session,
    ({ url, isLoading }) => url === null && (isLoading || !popupIdentifier)
  );
  const desktopHosts = useBrowserStore((state) => selectDesktopHosts(state, session.spaceId));
  const eventProps = usePageEvents(session);
  useSiteSettingsSync(session);

  // A change of `source` starts a load, so it never follows the page's URL.
  const source = useMemo(
    () => (popupIdentifier ? undefined : { uri: initialUrl }),
    [initialUrl, popupIdentifier]
  );

  function observeTouch() {
    session.promptGate.reopen();
    return false;
  }

  return (
    <>
      <View
        collapsable={false}
        aria-hidden={error !== null}
        onStartShouldSetResponderCapture={observeTouch}
        style={styles.page}
      >
        <SpaceWebView
          ref={attachWebView}
          spaceId={session.spaceId}
          dataStoreId={session.dataStoreId}
          source={source}
          popupIdentifier={popupIdentifier}
          isActive={isActive && !isUnderError}
          desktopHosts={desktopHosts}
          injectedJavaScript={PAGE_SCRIPT}
          allowsBackForwardNavigationGestures
          pullToRefreshEnabled
          {...eventProps}
        />
      </View>
      <PageCover isOpaque={isBlank || error !== null}>
        {error && (
          <LoadErrorPanel session={session} error={error} isActive={isActive} onLeave={onLeave} />
        )}
      </PageCover>
    </>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
