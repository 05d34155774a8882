import { useLayoutEffect, useMemo, useRef } from 'react';

/**
 * Returns the `handlers` prop of `PageRow`. It calls the latest `handlers` but keeps its identity,
 * so that memoized rows do not render again.
 */
export default function usePageRowHandlers(handlers) {
  const handlersRef = useRef(handlers);
  useLayoutEffect(() => {
    handlersRef.current = handlers;
  });
  return useMemo(
    () => ({
      openPage: (page) => handlersRef.current.openPage(page),
      removePage: (page) => handlersRef.current.removePage(page),
      showPageActions: (page) => handlersRef.current.showPageActions(page)
    }),
    []
  );
}
