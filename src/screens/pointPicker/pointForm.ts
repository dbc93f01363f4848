import {t} from 'i18next';
import {z} from 'zod';
import {zSavedLineInput} from '../../services/api/generated/zod.gen';
import {parseCoordinate, parsePoint, type Axis} from '../../utils/coordinates';
import type {GeoPoint} from '../../utils/greatCircle';

/** Six decimals resolve about 0.1 m. */
const DECIMAL_COUNT = 6;

type PointFormValues = Record<Axis, string>;

function createCoordinateSchema(axis: Axis): z.ZodType<number, string> {
  return z
    .string()
    .transform(text => parseCoordinate(text, axis))
    .pipe(z.number({error: () => t(`pointPicker.invalid.${axis}`)}));
}

export function convertToFormValues(
  point: GeoPoint | undefined,
): PointFormValues {
  return {
    lat: point?.lat.toFixed(DECIMAL_COUNT) ?? '',
    lng: point?.lng.toFixed(DECIMAL_COUNT) ?? '',
  };
}

/** A coordinate pair in either field replaces the values of both. */
export function splitCoordinatePair(values: PointFormValues): PointFormValues {
  const point = parsePoint(values.lat) ?? parsePoint(values.lng);
  return point ? convertToFormValues(point) : values;
}

export const pointFormSchema = z
  .object({lat: z.string(), lng: z.string()})
  .transform(splitCoordinatePair)
  .pipe(
    z.object({
      lat: createCoordinateSchema('lat'),
      lng: createCoordinateSchema('lng'),
    }),
  );

/** A link can omit or garble the coordinates of the initial point. */
export const initialPointSchema = z.object({
  lat: zSavedLineInput.shape.startLat,
  lng: zSavedLineInput.shape.startLng,
});
