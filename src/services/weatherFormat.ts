import {t} from 'i18next';
import type {ArrivalWindow, LineSample} from './api/generated';
import {formatCompassPoint} from './lineFormat';
import {formatInstant} from './timeFormat';

/** The first kind that occurs in a MET Norway symbol code names it, so the order matters. */
const SKY_KINDS = [
  'thunder',
  'sleet',
  'snow',
  'showers',
  'rain',
  'fog',
  'clearsky',
  'fair',
  'partlycloudy',
  'cloudy',
] as const;

export type SkyKind = (typeof SKY_KINDS)[number];

export function getSkyKind(symbol: string): SkyKind {
  return SKY_KINDS.find(kind => symbol.includes(kind)) ?? 'cloudy';
}

export function formatTemperature(tempC: number): string {
  return `${Math.round(tempC)}°`.replace('-', '−');
}

/** Returns "+2.1" or "−0.9". A value that rounds to zero has no sign. */
export function formatSignedNumber(value: number, decimalCount = 1): string {
  const digits = Math.abs(value).toFixed(decimalCount);
  if (Number(digits) === 0) {
    return digits;
  }
  return (value < 0 ? '−' : '+') + digits;
}

/** A component that is displayed as 0.0 is not a headwind. */
export function isHeadwind(tailwindMps: number): boolean {
  return tailwindMps <= -0.05;
}

/** Returns "Tail 3.1 m/s" or "Head 1.2 m/s". */
export function formatTailwind(tailwindMps: number): string {
  return t(
    isHeadwind(tailwindMps) ? 'weather.headwindValue' : 'weather.tailwindValue',
    {
      speed: Math.abs(tailwindMps).toFixed(1),
    },
  );
}

/** Returns what a screen reader says for `sample`. */
export function describeSample(sample: LineSample): string {
  return t('weather.sampleDescription', {
    sky: t(`weather.sky.${getSkyKind(sample.symbol)}`),
    temperature: formatTemperature(sample.tempC),
    speed: sample.windMs.toFixed(1),
    direction: formatCompassPoint(sample.windFromDeg),
    tailwind: formatTailwind(sample.tailwindMps),
  });
}

/** Returns "11:40 – 12:05". */
export function formatArrivalWindow(
  {earliestAt, latestAt}: ArrivalWindow,
  utcOffset?: string,
): string {
  const earliestText = formatInstant(earliestAt, 'time', utcOffset);
  return earliestAt === latestAt
    ? earliestText
    : `${earliestText} – ${formatInstant(latestAt, 'time', utcOffset)}`;
}
