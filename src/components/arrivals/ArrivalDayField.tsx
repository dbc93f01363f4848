import {useState, type ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {ArrivalForm} from '../../hooks/arrivals/arrivalForm';
import {useCurrentTimeMs} from '../../hooks/device/useCurrentTimeMs';
import type {Race} from '../../services/api/generated';
import {formatArrivalDay} from '../../services/arrivalFormat';
import {listArrivalDays} from '../../services/arrivalTime';
import {FieldFrame} from '../forms/FieldFrame';
import {SelectButton} from '../forms/SelectButton';
import {OptionSheet} from '../sheets/OptionSheet';

interface ArrivalDayFieldProps {
  form: ArrivalForm;
  race: Race;
  /** Shown while the organizer has not chosen a day. */
  inferredDay?: string;
}

export function ArrivalDayField({
  form,
  race,
  inferredDay,
}: ArrivalDayFieldProps): ReactNode {
  const {t} = useTranslation();
  const nowMs = useCurrentTimeMs();
  const [isOpen, setIsOpen] = useState(false);
  const {field, fieldState} = useController({
    control: form.control,
    name: 'day',
    rules: {deps: 'time'},
  });
  const day = field.value || inferredDay;
  const options = listArrivalDays(race, nowMs).map((value, index) => {
    const name =
      index === 0
        ? t('arrivals.releaseDay')
        : t('arrivals.dayNumber', {number: index + 1});
    return {value, label: `${name} · ${formatArrivalDay(value, race)}`};
  });
  return (
    <FieldFrame
      label={t('arrivals.day')}
      errorMessage={fieldState.error?.message}>
      <SelectButton
        label={t('arrivals.day')}
        value={options.find(option => option.value === day)?.label ?? day}
        placeholder={t('arrivals.chooseDay')}
        hasError={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('arrivals.day')}
        options={options}
        value={day}
        onSelect={field.onChange}
      />
    </FieldFrame>
  );
}
