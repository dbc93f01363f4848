import type {GeoPoint} from './greatCircle';

export type Axis = keyof GeoPoint;

const AXES: Record<
  Axis,
  {maxDeg: number; positivePattern: RegExp; negativePattern: RegExp}
> = {
  lat: {
    maxDeg: 90,
    positivePattern: /^\+|^N|N$|^北纬/,
    negativePattern: /^[-−]|^S|S$|^南纬/,
  },
  lng: {
    maxDeg: 180,
    positivePattern: /^\+|^E|E$|^东经/,
    negativePattern: /^[-−]|^W|W$|^西经/,
  },
};
const UNIT_PATTERN = /[\s°:'"′″‘’“”度分秒-]+/;
/** Both halves need a fraction or a hemisphere, because "39,68" and "39 40" are single coordinates. */
const PAIR_PATTERNS = [
  /^\(?([-−]?\d+\.\d+)°?[\s,;，；]+([-−]?\d+\.\d+)°?\)?$/,
  /^(.+[NS])[\s,;，；]+(.+[EW])$/i,
  /^([北南]纬.+?)[\s,;，；]*([东西]经.+)$/,
];

/**
 * Reads decimal degrees, or degrees, minutes and seconds, with an optional sign or hemisphere.
 * Returns undefined when `input` is malformed or out of range for `axis`.
 */
export function parseCoordinate(input: string, axis: Axis): number | undefined {
  const {maxDeg, positivePattern, negativePattern} = AXES[axis];
  const text = input
    .replace(/[º˚]/g, '°')
    .normalize('NFKC')
    .replace(/[,。]/, '.')
    .trim()
    .toUpperCase();
  const isNegative = negativePattern.test(text);
  const unsignedText = text.replace(
    isNegative ? negativePattern : positivePattern,
    '',
  );
  const parts = unsignedText.split(UNIT_PATTERN).filter(Boolean);
  // Only the last of at most three parts can have a fraction.
  if (!/^(\d+ ){0,2}\d+(\.\d+)?$/.test(parts.join(' '))) {
    return undefined;
  }
  const [degrees = 0, minutes = 0, seconds = 0] = parts.map(Number);
  const valueDeg = degrees + minutes / 60 + seconds / 3600;
  if (minutes >= 60 || seconds >= 60 || valueDeg > maxDeg) {
    return undefined;
  }
  return isNegative ? -valueDeg : valueDeg;
}

/** Reads a latitude followed by a longitude, as map apps copy them. Returns undefined when `input` is no such pair. */
export function parsePoint(input: string): GeoPoint | undefined {
  const [, latText = '', lngText = ''] =
    PAIR_PATTERNS.map(pattern => pattern.exec(input.trim())).find(Boolean) ??
    [];
  const lat = parseCoordinate(latText, 'lat');
  const lng = parseCoordinate(lngText, 'lng');
  return lat === undefined || lng === undefined ? undefined : {lat, lng};
}

/** Returns text such as "39.680° N, 116.400° E". */
export function formatPoint({lat, lng}: GeoPoint): string {
  const latText = `${Math.abs(lat).toFixed(3)}° ${lat < 0 ? 'S' : 'N'}`;
  const lngText = `${Math.abs(lng).toFixed(3)}° ${lng < 0 ? 'W' : 'E'}`;
  return `${latText}, ${lngText}`;
}
