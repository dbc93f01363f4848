import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ArrivalForm} from '../../hooks/arrivals/arrivalForm';
import {useCurrentTimeMs} from '../../hooks/device/useCurrentTimeMs';
import {getPlatform} from '../../platform/appPlatform';
import type {Race} from '../../services/api/generated';
import {listArrivalDays, splitInstant} from '../../services/arrivalTime';
import {formatClockTimeInput} from '../../utils/clockTimeInput';
import {IconButton} from '../buttons/IconButton';
import {FormTextField} from '../forms/FormTextField';

interface ArrivalTimeFieldProps {
  form: ArrivalForm;
  race: Race;
  className: string;
  onSubmit: () => void;
}

export function ArrivalTimeField({
  form,
  race,
  className,
  onSubmit,
}: ArrivalTimeFieldProps): ReactNode {
  const {t} = useTranslation();
  const nowMs = useCurrentTimeMs();
  const canArriveToday = listArrivalDays(race, nowMs).includes(
    splitInstant(nowMs, race).day,
  );

  function setTime(text: string): void {
    form.setValue('time', formatClockTimeInput(text), {shouldDirty: true});
    form.clearErrors('time');
  }

  function setCurrentTime(): void {
    const wholeSecondMs =
      Math.floor(getPlatform().clock.getTimeMs() / 1000) * 1000;
    const {day, time} = splitInstant(wholeSecondMs, race);
    form.setValue('day', day, {shouldDirty: true});
    setTime(time);
  }

  return (
    <FormTextField
      control={form.control}
      name="time"
      label={t('arrivals.time')}
      placeholder="--:--:--"
      keyboardType="number-pad"
      enterKeyHint="done"
      submitBehavior="submit"
      className={className}
      onChangeText={setTime}
      onSubmitEditing={onSubmit}
      trailing={
        canArriveToday && (
          <View className="-ml-3 -mr-3">
            <IconButton
              icon={Clock}
              label={t('arrivals.useCurrentTime')}
              variant="plain"
              onPress={setCurrentTime}
            />
          </View>
        )
      }
    />
  );
}
