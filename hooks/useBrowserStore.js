import { useStore } from 'zustand';
import useRuntime from './useRuntime';

/** Returns the store itself, for event handlers that read the state without subscribing. */
export function useBrowserStoreApi() {
  return useRuntime().browserStore;
}

export function useActions() {
  return useBrowserStoreApi().getState().actions;
}

export default function useBrowserStore(selector) {
  return useStore(useBrowserStoreApi(), selector);
}
