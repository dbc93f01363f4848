import type {ReactNode} from 'react';
import {Controller, useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {DateTimeField} from '../../../components/forms/DateTimeField';
import type {RaceDefaults} from '../../../services/api/generated';
import {shiftDay} from '../../../utils/localDateTime';
import {FieldGroup} from './FieldGroup';
import type {RaceFormControl} from './raceFormSchema';
import {TimeZoneField} from './TimeZoneField';

/** `dayOffset` and `time` position the picker relative to the release day. */
const TIME_FIELDS = [
  {name: 'basketingAt', dayOffset: -1, time: '14:00'},
  {name: 'closingAt', dayOffset: 1, time: '18:00'},
] as const;

interface ScheduleFieldsProps {
  control: RaceFormControl;
  defaults: RaceDefaults | undefined;
}

export function ScheduleFields({
  control,
  defaults,
}: ScheduleFieldsProps): ReactNode {
  const {t} = useTranslation();
  const releaseAt = useWatch({control, name: 'releaseAt'});
  const timeZone = useController({control, name: 'timeZone'});
  return (
    <FieldGroup title={t('raceForm.groups.schedule')}>
      {TIME_FIELDS.map(({name, dayOffset, time}) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({field, fieldState}) => (
            <DateTimeField
              label={t(`raceForm.${name}`)}
              value={field.value}
              suggestedValue={
                releaseAt
                  ? `${shiftDay(releaseAt, dayOffset)}T${time}`
                  : undefined
              }
              onChange={field.onChange}
              onClear={() => field.onChange(null)}
              errorMessage={fieldState.error?.message}
            />
          )}
        />
      ))}
      <TimeZoneField
        value={timeZone.field.value ?? defaults?.timeZone}
        utcOffset={defaults?.utcOffset}
        onChange={timeZone.field.onChange}
        errorMessage={timeZone.fieldState.error?.message}
      />
    </FieldGroup>
  );
}
