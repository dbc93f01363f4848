import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/base/Card';
import {DateTimeField} from '../../../components/forms/DateTimeField';
import {FormTextField} from '../../../components/forms/FormTextField';
import {PointField} from '../../../components/forms/PointField';
import {useApprovedOrganizerId} from '../../../hooks/account/useUserId';
import {useTimeZoneLabel} from '../../../hooks/console/useTimeZones';
import {useCurrentTimeMs} from '../../../hooks/device/useCurrentTimeMs';
import type {RaceDefaults} from '../../../services/api/generated';
import {convertToLocalDateTime, shiftDay} from '../../../utils/localDateTime';
import {LinePreview} from './LinePreview';
import type {RaceFormControl} from './raceFormSchema';
import {VenueButton} from './VenueButton';

export const MAIN_FIELD_NAMES = [
  'name',
  'releaseSiteName',
  'releasePoint',
  'releaseAt',
  'loftPoint',
];

interface MainFieldsProps {
  control: RaceFormControl;
  defaults: RaceDefaults | undefined;
}

export function MainFields({control, defaults}: MainFieldsProps): ReactNode {
  const {t} = useTranslation();
  const organizerId = useApprovedOrganizerId();
  const timeZoneLabel = useTimeZoneLabel(defaults?.timeZone);
  const now = convertToLocalDateTime(useCurrentTimeMs());
  const releasePoint = useController({control, name: 'releasePoint'});
  const releaseAt = useController({control, name: 'releaseAt'});
  const loftPoint = useController({control, name: 'loftPoint'});
  const start = releasePoint.field.value;
  const end = loftPoint.field.value;
  return (
    <Card className="gap-3 p-4">
      <FormTextField
        control={control}
        name="name"
        label={t('raceForm.name')}
        placeholder={t('raceForm.namePlaceholder')}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="releaseSiteName"
        label={t('raceForm.releaseSiteName')}
        placeholder={t('form.optional')}
        autoCapitalize="words"
      />
      <PointField
        purpose="release"
        value={start}
        onChange={releasePoint.field.onChange}
        errorMessage={releasePoint.fieldState.error?.message}
      />
      <DateTimeField
        label={t('raceForm.releaseAt')}
        hint={timeZoneLabel ?? t('raceForm.loftTimeHint')}
        value={releaseAt.field.value}
        suggestedValue={`${shiftDay(now, 1)}T07:00`}
        onChange={releaseAt.field.onChange}
        errorMessage={releaseAt.fieldState.error?.message}
      />
      <PointField
        purpose="loft"
        value={end}
        onChange={loftPoint.field.onChange}
        errorMessage={loftPoint.fieldState.error?.message}
      />
      {!end && organizerId !== undefined && (
        <VenueButton
          organizerId={organizerId}
          onSelect={loftPoint.field.onChange}
        />
      )}
      {start && end && <LinePreview start={start} end={end} />}
    </Card>
  );
}
