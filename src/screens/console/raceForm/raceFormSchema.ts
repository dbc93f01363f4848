import {t} from 'i18next';
import type {Control} from 'react-hook-form';
import {z} from 'zod';
import {zRaceInput, zRaceKind} from '../../../services/api/generated/zod.gen';
import {computeDistanceM, type GeoPoint} from '../../../utils/greatCircle';
import {formatKilometers} from '../../../utils/numberFormat';
import {
  createDecimalSchema,
  createIntegerSchema,
} from '../../../utils/numberSchemas';

const MIN_DISTANCE_M = 1000;
/** A larger ratio between the official and the haversine distance indicates a wrong unit or a typing error. */
const MAX_DISTANCE_RATIO = 3;
const MAX_SECONDS = 59.999;

const {shape} = zRaceInput;

/** For a picker's value, which is null until the user has chosen. */
function createSelectionSchema<Value>(): z.ZodType<Value, Value | null> {
  return z
    .custom<Value | null>()
    .pipe(z.custom<Value>(value => value !== null));
}

export const raceFormSchema = z
  .object({
    name: z.string().trim().pipe(shape.name),
    releasePoint: createSelectionSchema<GeoPoint>(),
    releaseAt: createSelectionSchema<string>(),
    loftPoint: createSelectionSchema<GeoPoint>(),
    kind: zRaceKind,
    releaseSiteName: shape.releaseSiteName.unwrap().unwrap().trim(),
    entryCount: createIntegerSchema(shape.entryCount.unwrap().unwrap()),
    prizeCount: createIntegerSchema(shape.prizeCount.unwrap().unwrap()),
    basketingAt: z.string().nullable(),
    closingAt: z.string().nullable(),
    /** Null selects the server's proposal, here and for the two neutralization times. */
    timeZone: z.string().nullable(),
    officialDistanceKm: createDecimalSchema(z.number()),
    releaseSeconds: createDecimalSchema(z.number().max(MAX_SECONDS)),
    speedDecimalCount: z.int(),
    hasNeutralization: z.boolean(),
    neutralizationStartTime: z.string().nullable(),
    neutralizationEndTime: z.string().nullable(),
  })
  .superRefine(({releasePoint, loftPoint, officialDistanceKm}, context) => {
    const distanceM = computeDistanceM(releasePoint, loftPoint);
    if (distanceM < MIN_DISTANCE_M) {
      context.addIssue({
        code: 'custom',
        path: ['loftPoint'],
        message: t('errors.raceTooShort'),
      });
      return;
    }
    const ratio =
      officialDistanceKm === null ? 1 : (officialDistanceKm * 1000) / distanceM;
    if (ratio > MAX_DISTANCE_RATIO || ratio < 1 / MAX_DISTANCE_RATIO) {
      context.addIssue({
        code: 'custom',
        path: ['officialDistanceKm'],
        message: t('raceForm.implausibleDistance', {
          distance: formatKilometers(distanceM, 3),
        }),
      });
    }
  });

export type RaceFormValues = z.input<typeof raceFormSchema>;
export type RaceFormOutput = z.output<typeof raceFormSchema>;
export type RaceFormControl = Control<RaceFormValues, unknown, RaceFormOutput>;
