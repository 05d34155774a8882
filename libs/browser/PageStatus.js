import { createStore } from 'zustand/vanilla';
import { classifyLoadError } from '../domain/LoadError';

const HTTP_FALLBACK_ERROR_KINDS = ['refused', 'secureConnection'];

/** Creates the store of what the interface shows about one web view. It is never persisted. */
export function createPageStatus({ isLoading }) {
  return createStore(() => ({
    /** The committed URL, or null before the first commit. */
    url: null,
    title: '',
    commitCount: 0,
    isLoading,
    progress: 0,
    canGoBack: false,
    canGoForward: false,
    /** Null, or `{ kind, url, description, httpUrl }`. */
    error: null,
    isReaderable: false,
    isBarCollapsed: false,
    /** True while a dismissed preview slides out. */
    isClosing: false
  }));
}

/** The status of a space that shows no page. */
export const EMPTY_PAGE_STATUS = createPageStatus({ isLoading: false });

/** Builds a status's `error` from an `onError` event and the load that the app last requested. */
export function describeLoadError(event, requestedLoad) {
  const kind = classifyLoadError(event);
  const url = event.failingUrl || requestedLoad.url;
  const offersHttp =
    requestedLoad.isSchemeAdded &&
    url === requestedLoad.url &&
    HTTP_FALLBACK_ERROR_KINDS.includes(kind);
  return {
    kind,
    url,
    description: event.description,
    httpUrl: offersHttp ? url.replace(/^https:/, 'http:') : null
  };
}

/** A failed load leaves the previous page alive under the error panel. */
export function isErrorOverPage({ error, url }) {
  return error !== null && error.kind !== 'crashed' && url !== null;
}
