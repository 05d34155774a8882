import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const BrowserStoreContext = createContext(null);

/** Returns the store itself, for event handlers that read the state without subscribing. */
export function useBrowserStoreApi() {
  return useContext(BrowserStoreContext);
}

export function useActions() {
  return useBrowserStoreApi().getState().actions;
}

export default function useBrowserStore(selector) {
  return useStore(useBrowserStoreApi(), selector);
}
