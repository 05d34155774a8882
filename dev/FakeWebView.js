import { useImperativeHandle, useLayoutEffect, useState } from 'react';
import { View } from 'react-native';
import ScriptedWebView from './ScriptedWebView';
import useWebViewEvents from './shared/useWebViewEvents';
import { createCommandHandle } from './shared/WebViewCommands';

/** Returns the component, and access to the ScriptedWebView behind each mounted instance. */
export function createFakeWebView() {
  const views = new Set();
  const popupUrls = new Map();

  function FakeWebView({ ref, ...props }) {
    const { dispatchEvent, showLoadingOverlay, overlay } = useWebViewEvents(props);
    const [view] = useState(() => new ScriptedWebView(dispatchEvent, popupUrls));
    const { source, popupIdentifier } = props;
    const sourceUrl = source && (source.uri ?? source.baseUrl ?? 'about:blank');

    useLayoutEffect(() => {
      Object.assign(view, { props });
    });
    useLayoutEffect(() => {
      view.setPendingUrl(sourceUrl ?? popupUrls.get(popupIdentifier) ?? null);
    }, [view, sourceUrl, source?.html, popupIdentifier]);
    useLayoutEffect(() => {
      views.add(view);
      return () => views.delete(view);
    }, [view]);
    useImperativeHandle(
      ref,
      () => createCommandHandle(view.receiveCommand.bind(view), showLoadingOverlay),
      [view, showLoadingOverlay]
    );

    return (
      <View testID="web-view" style={props.containerStyle}>
        {overlay}
      </View>
    );
  }

  return {
    WebView: FakeWebView,
    /** The mounted views, oldest first. */
    listWebViews: () => [...views],
    /** The newest view whose `isActive` is true: a link preview or Reader, else the visible tab. */
    getActiveWebView() {
      const view = [...views].findLast(({ props }) => props.isActive);
      if (!view) throw new Error(`None of the ${views.size} mounted web views has isActive set`);
      return view;
    }
  };
}
