import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ArrivalForm} from '../../hooks/arrivals/arrivalForm';
import {useIsNarrowScreen} from '../../hooks/device/useIsNarrowScreen';
import {FormTextField} from '../forms/FormTextField';

export function DistanceAndRankFields({form}: {form: ArrivalForm}): ReactNode {
  const {t} = useTranslation();
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <View className="flex-row flex-wrap gap-2">
      <FormTextField
        control={form.control}
        name="distanceM"
        label={t('arrivals.distance')}
        placeholder={t('arrivals.distancePlaceholder')}
        keyboardType="decimal-pad"
        className={isNarrowScreen ? 'w-full' : 'grow basis-[160px]'}
      />
      <FormTextField
        control={form.control}
        name="rank"
        label={t('arrivals.rank')}
        placeholder={t('arrivals.rankPlaceholder')}
        keyboardType="number-pad"
        className="grow basis-[128px]"
      />
    </View>
  );
}
