import {millisecondsInDay} from 'date-fns/constants';
import type {ArrivalEstimate} from './schemas.js';

/** Solar days change at local midnight, so one never splits the daylight at `lng`. */
function computeSolarDayIndex(time: string, lng: number): number {
  return Math.floor(Date.parse(time) / millisecondsInDay + lng / 360);
}

/** Sets `isBest` on each day's shortest flight without hazards. Of equal flights, the earliest is chosen. */
export function markBestReleases(
  estimates: ArrivalEstimate[],
  releaseLng: number,
): ArrivalEstimate[] {
  const bestByDay = new Map<number, {releaseAt: string; durationMs: number}>();
  for (const {releaseAt, window, hazards} of estimates) {
    if (window && hazards.length === 0) {
      const dayIndex = computeSolarDayIndex(releaseAt, releaseLng);
      const durationMs = Date.parse(window.latestAt) - Date.parse(releaseAt);
      if (durationMs < (bestByDay.get(dayIndex)?.durationMs ?? Infinity)) {
        bestByDay.set(dayIndex, {releaseAt, durationMs});
      }
    }
  }
  const bestTimes = new Set(
    [...bestByDay.values()].map(best => best.releaseAt),
  );
  return estimates.map(estimate => ({
    ...estimate,
    isBest: bestTimes.has(estimate.releaseAt),
  }));
}
