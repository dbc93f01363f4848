import {useEffect, useState} from 'react';
import {getPlatform} from '../../platform/appPlatform';

/** Returns the platform clock's time, and renders again every `intervalMs`. */
export function useCurrentTimeMs(intervalMs = 30_000): number {
  const [timeMs, setTimeMs] = useState(() => getPlatform().clock.getTimeMs());
  useEffect(() => {
    const timer = setInterval(
      () => setTimeMs(getPlatform().clock.getTimeMs()),
      intervalMs,
    );
    return () => clearInterval(timer);
  }, [intervalMs]);
  return timeMs;
}
