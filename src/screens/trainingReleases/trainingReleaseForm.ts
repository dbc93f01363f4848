import {startOfMinute} from 'date-fns/startOfMinute';
import {t} from 'i18next';
import type {Control} from 'react-hook-form';
import {z} from 'zod';
import {getTrainingLine} from '../../hooks/trainingReleases/useTrainingReleases';
import {zTrainingReleaseInput} from '../../services/api/generated/zod.gen';
import type {TrainingReleasePayload} from '../../store/actions/trainingReleaseActions';
import type {GeoPoint} from '../../utils/greatCircle';

const {birdCount, note} = zTrainingReleaseInput.shape;

export const BIRD_COUNT_LIMITS = {
  min: birdCount.minValue,
  max: birdCount.maxValue,
};

/** Times are instants, not the pickers' whole minutes, so an unedited arrival keeps its seconds. */
export const trainingReleaseFormSchema = z
  .object({
    releasePoint: z
      .custom<GeoPoint | null>()
      .pipe(z.object({lat: z.number(), lng: z.number()})),
    releasedAt: z.string(),
    birdCount: z
      .string()
      .trim()
      .min(1)
      .transform(text => Number(text.normalize('NFKC')))
      .pipe(birdCount),
    firstArrivalAt: z.string().nullable(),
    note: z.string().trim().pipe(note.unwrap().unwrap()),
  })
  .refine(
    ({releasedAt, firstArrivalAt}) =>
      firstArrivalAt === null ||
      Date.parse(firstArrivalAt) > Date.parse(releasedAt),
    {
      path: ['firstArrivalAt'],
      error: () => t('errors.firstArrivalBeforeRelease'),
    },
  );

type TrainingReleaseFormValues = z.input<typeof trainingReleaseFormSchema>;
type TrainingReleaseFormOutput = z.output<typeof trainingReleaseFormSchema>;
export type TrainingReleaseControl = Control<
  TrainingReleaseFormValues,
  unknown,
  TrainingReleaseFormOutput
>;

export function convertToFormValues(
  release: TrainingReleasePayload | undefined,
  nowMs: number,
): TrainingReleaseFormValues {
  return {
    releasePoint: release ? getTrainingLine(release).start : null,
    releasedAt: release?.releasedAt ?? startOfMinute(nowMs).toISOString(),
    birdCount: release ? String(release.birdCount) : '',
    firstArrivalAt: release?.firstArrivalAt ?? null,
    note: release?.note ?? '',
  };
}

export function convertToPayload(
  id: string,
  loft: GeoPoint,
  {releasePoint, ...fields}: TrainingReleaseFormOutput,
): TrainingReleasePayload {
  return {
    ...fields,
    id,
    releaseLat: releasePoint.lat,
    releaseLng: releasePoint.lng,
    loftLat: loft.lat,
    loftLng: loft.lng,
    note: fields.note || null,
  };
}
