import type {ReactNode} from 'react';
import {Controller, useWatch, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/base/Card';
import {StatGroup} from '../../../components/base/StatGroup';
import {DateTimeField} from '../../../components/forms/DateTimeField';
import {FormTextField} from '../../../components/forms/FormTextField';
import {PointField} from '../../../components/forms/PointField';
import {computeDistanceM, type GeoPoint} from '../../../utils/greatCircle';
import {
  convertToInstant,
  convertToLocalDateTime,
} from '../../../utils/localDateTime';
import {formatKilometers, formatSpeed} from '../../../utils/numberFormat';
import {computeTrainingSpeedMpm} from '../../../utils/trainingFlight';
import {
  BIRD_COUNT_LIMITS,
  type TrainingReleaseFormOutput,
  type TrainingReleaseFormValues,
} from '../trainingReleaseForm';

interface FieldsProps {
  control: Control<
    TrainingReleaseFormValues,
    unknown,
    TrainingReleaseFormOutput
  >;
}

/** The distance and speed that the form's values give. */
export function FlightPreviewCard({
  control,
  loft,
}: FieldsProps & {loft: GeoPoint}): ReactNode {
  const {t} = useTranslation();
  const [releasePoint, releasedAt, firstArrivalAt] = useWatch({
    control,
    name: ['releasePoint', 'releasedAt', 'firstArrivalAt'],
  });
  if (!releasePoint) {
    return null;
  }
  const distanceM = computeDistanceM(releasePoint, loft);
  const speedMpm = computeTrainingSpeedMpm(
    distanceM,
    releasedAt,
    firstArrivalAt,
  );
  return (
    <Card className="px-4 py-3">
      <StatGroup
        stats={[
          {
            label: t('lines.distance'),
            value: formatKilometers(distanceM, 3),
            unit: t('units.km'),
          },
          {
            label: t('trainingReleases.speed'),
            value: speedMpm === null ? '–' : formatSpeed(speedMpm),
            unit: t('units.mpm'),
          },
        ]}
      />
    </Card>
  );
}

export function TrainingReleaseFields({control}: FieldsProps): ReactNode {
  const {t} = useTranslation();
  const releasedAt = useWatch({control, name: 'releasedAt'});
  return (
    <Card className="gap-3 p-4">
      <Controller
        control={control}
        name="releasePoint"
        render={({field, fieldState}) => (
          <PointField
            purpose="release"
            value={field.value}
            onChange={field.onChange}
            errorMessage={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="releasedAt"
        rules={{deps: 'firstArrivalAt'}}
        render={({field, fieldState}) => (
          <DateTimeField
            label={t('trainingReleases.releasedAt')}
            value={convertToLocalDateTime(field.value)}
            onChange={value => field.onChange(convertToInstant(value))}
            errorMessage={fieldState.error?.message}
          />
        )}
      />
      <FormTextField
        control={control}
        name="birdCount"
        label={t('trainingReleases.birdCount')}
        placeholder={t('trainingReleases.birdCountHint', BIRD_COUNT_LIMITS)}
        keyboardType="number-pad"
      />
      <Controller
        control={control}
        name="firstArrivalAt"
        render={({field, fieldState}) => (
          <DateTimeField
            label={t('trainingReleases.firstArrival')}
            hint={t('trainingReleases.firstArrivalHint')}
            value={
              field.value === null ? null : convertToLocalDateTime(field.value)
            }
            suggestedValue={convertToLocalDateTime(releasedAt)}
            onChange={value => field.onChange(convertToInstant(value))}
            onClear={() => field.onChange(null)}
            errorMessage={fieldState.error?.message}
          />
        )}
      />
      <FormTextField
        control={control}
        name="note"
        label={t('trainingReleases.note')}
        placeholder={t('form.optional')}
      />
    </Card>
  );
}
