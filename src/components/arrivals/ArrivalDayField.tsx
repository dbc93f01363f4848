import {millisecondsInDay} from 'date-fns/constants';
import {useState, type ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {splitInstant, type ArrivalForm} from '../../hooks/arrivals/arrivalForm';
import type {Race} from '../../services/api/generated';
import {formatDay} from '../../services/timeFormat';
import {FieldFrame} from '../forms/FieldFrame';
import {SelectButton} from '../forms/SelectButton';
import {OptionSheet} from '../sheets/OptionSheet';

// The release day and the 14 days on which the server accepts an arrival.
const DAY_COUNT = 15;

export function ArrivalDayField({
  form,
  race,
}: {
  form: ArrivalForm;
  race: Race;
}): ReactNode {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const {
    field: {value: day, onChange},
  } = useController({
    control: form.control,
    name: 'day',
    rules: {deps: 'time'},
  });
  // Steps of 24 hours from noon reach each day once, also across an offset change.
  const releaseNoonMs = Date.parse(
    `${splitInstant(race.releaseAt, race).day}T12:00:00${race.utcOffset}`,
  );
  const options = Array.from({length: DAY_COUNT}, (_, index) => {
    const instantMs = releaseNoonMs + index * millisecondsInDay;
    const name =
      index === 0
        ? t('arrivals.releaseDay')
        : t('arrivals.dayNumber', {number: index + 1});
    return {
      value: splitInstant(instantMs, race).day,
      label: `${name} · ${formatDay(instantMs, race.utcOffset)}`,
    };
  });
  return (
    <FieldFrame label={t('arrivals.day')}>
      <SelectButton
        label={t('arrivals.day')}
        value={options.find(option => option.value === day)?.label}
        placeholder={day}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('arrivals.day')}
        options={options}
        value={day}
        onSelect={onChange}
      />
    </FieldFrame>
  );
}
