import { useCallback, useRef } from 'react';

/** Returns `runExclusively(task)`, which ignores calls while a previous async `task` is pending. */
export default function useExclusiveTask() {
  const isPendingRef = useRef(false);
  return useCallback(async (task) => {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    try {
      await task();
    } finally {
      isPendingRef.current = false;
    }
  }, []);
}
