import { useCallback, useLayoutEffect, useRef, useState } from 'react';

/**
 * The JavaScript half of react-native-webview, for both stand-ins: routes native events to props
 * and selects the loading or error overlay.
 */
export default function useWebViewEvents(props) {
  const propsRef = useRef(props);
  const [status, setStatus] = useState({ isLoading: Boolean(props.startInLoadingState) });

  useLayoutEffect(() => {
    propsRef.current = props;
  });

  const dispatchEvent = useCallback((name, nativeEvent) => {
    const handlers = propsRef.current;
    if (name === 'onShouldStartLoadWithRequest') {
      return handlers[name] ? Boolean(handlers[name](nativeEvent)) : true;
    }
    let isDefaultPrevented = false;
    const event = {
      nativeEvent,
      preventDefault() {
        isDefaultPrevented = true;
      }
    };
    handlers[name]?.(event);
    if (name === 'onLoad' || name === 'onError') handlers.onLoadEnd?.(event);
    if (name === 'onLoad' || name === 'onLoadStart')
      handlers.onNavigationStateChange?.(nativeEvent);
    if (name === 'onError' && !isDefaultPrevented) setStatus({ error: nativeEvent });
    if (name === 'onLoad')
      setStatus((current) => (current.isLoading || current.error ? {} : current));
  }, []);

  const showLoadingOverlay = useCallback(() => setStatus({ isLoading: true }), []);

  const { error, isLoading } = status;
  let overlay = null;
  if (isLoading) overlay = props.renderLoading?.();
  if (error) overlay = props.renderError?.(error.domain, error.code, error.description);

  return { dispatchEvent, showLoadingOverlay, overlay };
}
