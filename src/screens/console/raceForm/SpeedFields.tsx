import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {SegmentedControl} from '../../../components/buttons/SegmentedControl';
import {FieldFrame} from '../../../components/forms/FieldFrame';
import {FormTextField} from '../../../components/forms/FormTextField';
import type {RaceDefaults} from '../../../services/api/generated';
import {FieldGroup} from './FieldGroup';
import {NeutralizationField} from './NeutralizationField';
import type {RaceFormControl} from './raceFormSchema';

const DECIMAL_COUNTS = [3, 4];

interface SpeedFieldsProps {
  control: RaceFormControl;
  defaults: RaceDefaults | undefined;
}

export function SpeedFields({control, defaults}: SpeedFieldsProps): ReactNode {
  const {t} = useTranslation();
  const {field: decimalCount} = useController({
    control,
    name: 'speedDecimalCount',
  });
  return (
    <FieldGroup title={t('raceForm.groups.speed')}>
      <FormTextField
        control={control}
        name="officialDistanceKm"
        label={t('raceForm.officialDistance')}
        hint={t('raceForm.officialDistanceHint')}
        placeholder={t('form.optional')}
        keyboardType="decimal-pad"
      />
      <FormTextField
        control={control}
        name="releaseSeconds"
        label={t('raceForm.releaseSeconds')}
        hint={t('raceForm.releaseSecondsHint')}
        placeholder="0"
        keyboardType="decimal-pad"
      />
      <FieldFrame label={t('raceForm.speedDecimals')}>
        <SegmentedControl
          options={DECIMAL_COUNTS.map(value => ({
            value,
            label: t('raceForm.decimalCount', {total: value}),
          }))}
          value={decimalCount.value}
          onChange={decimalCount.onChange}
        />
      </FieldFrame>
      <NeutralizationField
        control={control}
        proposal={defaults?.neutralization ?? null}
      />
    </FieldGroup>
  );
}
