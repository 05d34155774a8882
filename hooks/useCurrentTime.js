import { useEffect, useState } from 'react';
import useServices from './useServices';

const REFRESH_INTERVAL_MS = 30 * 1000;

/** Returns the time in epoch milliseconds, refreshed twice a minute and on foreground. */
export default function useCurrentTime() {
  const { lifecycle } = useServices();
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const refreshTime = () => setNow(Date.now());
    const intervalId = setInterval(refreshTime, REFRESH_INTERVAL_MS);
    const unsubscribe = lifecycle.subscribeToAppState(refreshTime);
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [lifecycle]);

  return now;
}
