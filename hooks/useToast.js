import { createContext, useContext } from 'react';

export const ToastContext = createContext(null);

/** Returns `{ showToast({ message, actionLabel, onAction }), hideToast() }`. */
export default function useToast() {
  return useContext(ToastContext);
}
