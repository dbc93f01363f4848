import {millisecondsInMinute} from 'date-fns/constants';
import {
  createFlightCalculator,
  type RaceTiming,
} from '../../src/modules/arrivals/speed.js';
import type {ResultEntry} from '../../src/modules/results/schemas.js';
import {createLocalTime} from './localTime.js';
import {computePseudoRandom, type SampleEntry} from './sampleEntries.js';
import type {SampleRace} from './sampleRaces.js';

export type SampleResult = SampleEntry &
  Pick<ResultEntry, 'rank' | 'arrivalAt' | 'distanceM' | 'speedMpm'>;

/** In a club race, each loft is up to this much nearer than the race's loft point. */
const LOFT_SPREAD_M = 18_000;

/** Maps a share of the arrivals to a share of their time span: a slow start, a peak and, once finished, a long tail. */
function computeTimeFraction(
  {status}: SampleRace,
  arrivalFraction: number,
): number {
  const fraction = arrivalFraction ** 0.55;
  return status === 'live'
    ? fraction
    : 0.35 * fraction + 0.65 * arrivalFraction ** 7;
}

export function createSampleResults(
  race: SampleRace,
  timing: RaceTiming,
  entries: SampleEntry[],
): SampleResult[] {
  if (!race.results) {
    return [];
  }
  const {count, firstSpeedMpm, lastSpeedMpm} = race.results;
  const computeFlight = createFlightCalculator(timing);
  const releaseAt = new Date(timing.releaseAt);
  const night = timing.neutralization && {
    startMs: createLocalTime(
      releaseAt,
      0,
      timing.neutralization.startTime,
    ).getTime(),
    endMs: createLocalTime(
      releaseAt,
      1,
      timing.neutralization.endTime,
    ).getTime(),
  };
  return entries.slice(0, count).map((entry, index) => {
    const ownerSerial = Number(entry.ringNumber.slice(-7, -2));
    const distanceM =
      race.organizer.type === 'oneLoft'
        ? null
        : timing.distanceM -
          Math.round(computePseudoRandom(ownerSerial, 1) * LOFT_SPREAD_M);
    const timeFraction = computeTimeFraction(
      race,
      (index + 0.9 * computePseudoRandom(index, 0)) / count,
    );
    const minutesPerMeter =
      (1 - timeFraction) / firstSpeedMpm + timeFraction / lastSpeedMpm;
    let arrivalMs =
      releaseAt.getTime() +
      Math.round(
        (distanceM ?? timing.distanceM) *
          minutesPerMeter *
          millisecondsInMinute,
      );
    if (night && arrivalMs > night.startMs) {
      arrivalMs += night.endMs - night.startMs;
    }
    return {
      ...entry,
      rank: index + 1,
      arrivalAt: new Date(arrivalMs).toISOString(),
      distanceM,
      speedMpm: computeFlight(arrivalMs, distanceM).speedMpm,
    };
  });
}
