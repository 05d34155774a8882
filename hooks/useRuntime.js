import { createContext, useContext } from 'react';

export const RuntimeContext = createContext(null);

/** Returns `{ browserStore, interfaceStore, pagePool, downloadList }`. */
export default function useRuntime() {
  return useContext(RuntimeContext);
}
