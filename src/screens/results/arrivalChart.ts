import {scaleLinear} from 'd3-scale';
import {t} from 'i18next';
import type {
  ChartData,
  ChartMarker,
  ChartPoint,
  ChartTick,
} from '../../components/charts/chartLayout';
import type {
  ArrivalCurve,
  Race,
  ResultEntry,
} from '../../services/api/generated';
import {computeDayOffset, formatInstant} from '../../services/timeFormat';
import {getRaceOffset} from '../../utils/raceOffset';

/** After a longer pause, extending a live curve to the present would flatten its arrivals. */
const MAX_IDLE_DURATION_MS = 3_600_000;

interface ArrivalChartInput {
  race: Race;
  curve: ArrivalCurve;
  myResults: ResultEntry[];
  nowMs: number;
}

function createTimeTicks(
  points: ChartPoint[],
  race: Race,
  endsNow: boolean,
): ChartTick[] {
  const startMs = points[0]?.x ?? 0;
  const endMs = points.at(-1)?.x ?? 0;
  const isOneDay =
    computeDayOffset(startMs, getRaceOffset(race, startMs)) ===
    computeDayOffset(endMs, getRaceOffset(race, endMs));
  return (isOneDay ? [0, 1 / 3, 2 / 3, 1] : [0, 1 / 2, 1])
    .map(fraction => {
      const value = startMs + fraction * (endMs - startMs);
      if (endsNow && fraction === 1) {
        return {value, label: t('results.now'), isEmphasized: true};
      }
      const utcOffset = getRaceOffset(race, value);
      const time = formatInstant(value, 'time', utcOffset);
      return {
        value,
        label: isOneDay
          ? time
          : `${formatInstant(value, 'weekday', utcOffset)} ${time}`,
      };
    })
    .filter((tick, index, ticks) => tick.label !== ticks[index - 1]?.label);
}

export function createArrivalChart({
  race,
  curve,
  myResults,
  nowMs,
}: ArrivalChartInput): Pick<ChartData, 'points' | 'markers' | 'xTicks'> {
  const storedPoints = curve.points.map(({time, arrivalCount}) => ({
    x: Date.parse(time),
    y: arrivalCount,
  }));
  const lastStoredMs = storedPoints.at(-1)?.x ?? 0;
  const endsNow =
    race.status === 'live' &&
    Math.abs(nowMs - lastStoredMs) < MAX_IDLE_DURATION_MS;
  // `nowMs` can precede the latest arrivals, because it advances in steps and comes from the phone's clock.
  const currentPoint = {x: Math.max(nowMs, lastStoredMs), y: race.arrivalCount};
  const points = endsNow
    ? [...storedPoints.filter(({x}) => x < currentPoint.x), currentPoint]
    : storedPoints;

  const interpolateCount = scaleLinear(
    points.map(({x}) => x),
    points.map(({y}) => y),
  ).clamp(true);
  const markers = myResults.map(({arrivalAt}): ChartMarker => {
    const x = Math.min(Date.parse(arrivalAt), points.at(-1)?.x ?? 0);
    return {x, y: interpolateCount(x), variant: 'highlight'};
  });
  return {
    points,
    markers: endsNow
      ? [{...currentPoint, variant: 'current'}, ...markers]
      : markers,
    xTicks: createTimeTicks(points, race, endsNow),
  };
}
