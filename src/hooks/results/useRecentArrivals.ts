import {useCallback, useEffect, useState} from 'react';
import type {ResultEntry} from '../../services/api/generated';

export const ARRIVAL_HIGHLIGHT_DURATION_MS = 2000;
const MAX_RECENT_COUNT = 50;

/** Returns the ids of the entries that arrived in the last moments, and the function that records them. */
export function useRecentArrivals(): [
  string[],
  (entries: ResultEntry[]) => void,
] {
  const [recentIds, setRecentIds] = useState<string[]>([]);
  useEffect(() => {
    if (recentIds.length === 0) {
      return undefined;
    }
    const timer = setTimeout(
      () => setRecentIds([]),
      ARRIVAL_HIGHLIGHT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [recentIds]);

  const recordArrivals = useCallback((entries: ResultEntry[]) => {
    if (entries.length > 0) {
      setRecentIds(ids =>
        [...entries.map(entry => entry.id), ...ids].slice(0, MAX_RECENT_COUNT),
      );
    }
  }, []);
  return [recentIds, recordArrivals];
}
