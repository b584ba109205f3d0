import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { SECOND_MS } from '@/domain/core/durations';

/** The current time, refreshed every `intervalMs` and whenever the app changes state. */
export function useNow(intervalMs = 30 * SECOND_MS): number {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const updateNow = () => setNow(Date.now());
    const timer = setInterval(updateNow, intervalMs);
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [intervalMs]);

  return now;
}
