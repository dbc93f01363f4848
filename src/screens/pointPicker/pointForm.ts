import {t} from 'i18next';
import {z} from 'zod';
import {parseCoordinate, type Axis} from '../../utils/coordinates';
import type {GeoPoint} from '../../utils/greatCircle';

/** Six decimals resolve about 0.1 m. */
const DECIMAL_COUNT = 6;

function createCoordinateSchema(axis: Axis): z.ZodType<number, string> {
  return z
    .string()
    .transform(text => parseCoordinate(text, axis))
    .pipe(z.number({error: () => t(`pointPicker.invalid.${axis}`)}));
}

export const pointFormSchema = z.object({
  lat: createCoordinateSchema('lat'),
  lng: createCoordinateSchema('lng'),
});

export function convertToFormValues(
  point: GeoPoint | undefined,
): z.input<typeof pointFormSchema> {
  return {
    lat: point?.lat.toFixed(DECIMAL_COUNT) ?? '',
    lng: point?.lng.toFixed(DECIMAL_COUNT) ?? '',
  };
}
