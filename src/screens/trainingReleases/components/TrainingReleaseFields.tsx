import type {ReactNode} from 'react';
import {Controller, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/base/Card';
import {DateTimeField} from '../../../components/forms/DateTimeField';
import {FormTextField} from '../../../components/forms/FormTextField';
import {PointField} from '../../../components/forms/PointField';
import {
  convertToInstant,
  convertToLocalDateTime,
} from '../../../utils/localDateTime';
import {
  BIRD_COUNT_LIMITS,
  type TrainingReleaseControl,
} from '../trainingReleaseForm';

export function TrainingReleaseFields({
  control,
}: {
  control: TrainingReleaseControl;
}): ReactNode {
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
            hint={
              field.value === null
                ? t('trainingReleases.firstArrivalHint')
                : undefined
            }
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
