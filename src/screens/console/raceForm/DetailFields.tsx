import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SegmentedControl} from '../../../components/buttons/SegmentedControl';
import {FormTextField} from '../../../components/forms/FormTextField';
import {zRaceKind} from '../../../services/api/generated/zod.gen';
import {FieldGroup} from './FieldGroup';
import type {RaceFormControl} from './raceFormSchema';

interface DetailFieldsProps {
  control: RaceFormControl;
  hasEntryList: boolean;
}

export function DetailFields({
  control,
  hasEntryList,
}: DetailFieldsProps): ReactNode {
  const {t} = useTranslation();
  const {field: kind} = useController({control, name: 'kind'});
  return (
    <FieldGroup title={t('raceForm.groups.details')}>
      <SegmentedControl
        options={zRaceKind.options.map(value => ({
          value,
          label: t(`raceKind.${value}`),
        }))}
        value={kind.value}
        onChange={kind.onChange}
      />
      <View className="flex-row gap-2">
        {!hasEntryList && (
          <FormTextField
            control={control}
            name="entryCount"
            label={t('raceForm.entryCount')}
            placeholder={t('form.optional')}
            keyboardType="number-pad"
            className="flex-1"
          />
        )}
        <FormTextField
          control={control}
          name="prizeCount"
          label={t('raceForm.prizeCount')}
          placeholder={t('form.optional')}
          keyboardType="number-pad"
          className="flex-1"
        />
      </View>
    </FieldGroup>
  );
}
