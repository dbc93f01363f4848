import {utc} from '@date-fns/utc';
import {format} from 'date-fns/format';
import Moon from 'iconsax-react-nativejs/dist/esm/Moon';
import Sun1 from 'iconsax-react-nativejs/dist/esm/Sun1';
import {useState, type ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SegmentedControl} from '../../../components/buttons/SegmentedControl';
import {DateTimePrompt} from '../../../components/forms/DateTimePrompt';
import {FieldFrame} from '../../../components/forms/FieldFrame';
import {SelectButton} from '../../../components/forms/SelectButton';
import type {IconComponent} from '../../../components/icons/Icon';
import type {RaceDefaults} from '../../../services/api/generated';
import type {RaceFormControl} from './raceFormSchema';

interface TimeOfDayFieldProps {
  label: string;
  icon: IconComponent;
  /** HH:mm */
  value: string | undefined;
  onChange: (value: string) => void;
}

function TimeOfDayField({
  label,
  icon,
  value,
  onChange,
}: TimeOfDayFieldProps): ReactNode {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <FieldFrame label={label} className="flex-1">
      <SelectButton
        label={label}
        value={value}
        placeholder={t('form.time')}
        icon={icon}
        onPress={() => setIsOpen(true)}
      />
      <DateTimePrompt
        isOpen={isOpen}
        title={label}
        mode="time"
        value={new Date(`2000-01-01T${value ?? '00:00'}:00Z`)}
        onConfirm={date => {
          setIsOpen(false);
          onChange(format(date, 'HH:mm', {in: utc}));
        }}
        onClose={() => setIsOpen(false)}
      />
    </FieldFrame>
  );
}

interface NeutralizationFieldProps {
  control: RaceFormControl;
  proposal: RaceDefaults['neutralization'];
}

export function NeutralizationField({
  control,
  proposal,
}: NeutralizationFieldProps): ReactNode {
  const {t} = useTranslation();
  // The end time holds the error of the whole window, so a change to either other field revalidates it.
  const rules = {deps: 'neutralizationEndTime'} as const;
  const {field: isEnabled} = useController({
    control,
    name: 'hasNeutralization',
    rules,
  });
  const {field: startTime} = useController({
    control,
    name: 'neutralizationStartTime',
    rules,
  });
  const {field: endTime, fieldState} = useController({
    control,
    name: 'neutralizationEndTime',
  });
  const isProposed = proposal && !startTime.value && !endTime.value;
  return (
    <>
      <FieldFrame label={t('raceForm.neutralization')}>
        <SegmentedControl
          options={[
            {value: 'off', label: t('raceForm.neutralizationOff')},
            {value: 'on', label: t('raceForm.neutralizationOn')},
          ]}
          value={isEnabled.value ? 'on' : 'off'}
          onChange={value => isEnabled.onChange(value === 'on')}
        />
      </FieldFrame>
      {isEnabled.value && (
        <FieldFrame
          hint={t(
            isProposed
              ? 'raceForm.proposedNeutralizationHint'
              : 'raceForm.neutralizationHint',
          )}
          errorMessage={fieldState.error?.message}>
          <View className="flex-row gap-2">
            <TimeOfDayField
              label={t('raceForm.neutralizationStart')}
              icon={Moon}
              value={startTime.value ?? proposal?.startTime}
              onChange={startTime.onChange}
            />
            <TimeOfDayField
              label={t('raceForm.neutralizationEnd')}
              icon={Sun1}
              value={endTime.value ?? proposal?.endTime}
              onChange={endTime.onChange}
            />
          </View>
        </FieldFrame>
      )}
    </>
  );
}
