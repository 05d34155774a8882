import { createContext, useContext, useEffect, useId } from 'react';

/** Holds `setClearance(id, height)`. A startup failure is shown without a `ToastProvider`. */
export const ToastClearanceContext = createContext(() => {});

/**
 * Keeps toasts above controls that reach `height` above the bottom inset or the keyboard. As with
 * `StatusBar`, the instance that mounted last applies.
 */
export default function ToastClearance({ height }) {
  const setClearance = useContext(ToastClearanceContext);
  const id = useId();

  useEffect(() => setClearance(id, height), [height, id, setClearance]);
  useEffect(() => () => setClearance(id, null), [id, setClearance]);

  return null;
}
