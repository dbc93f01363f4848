import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {parseFlight, type ArrivalForm} from '../../hooks/arrivals/arrivalForm';
import {useArrivalPreview} from '../../hooks/arrivals/useArrivalPreview';
import type {Race} from '../../services/api/generated';
import {formatSpeed} from '../../utils/numberFormat';
import {AppText} from '../base/AppText';
import {Banner} from '../feedback/Banner';

interface ArrivalSummaryProps {
  form: ArrivalForm;
  race: Race;
  button: ReactNode;
}

/** The rank and speed that the typed arrival would get, beside the button that saves it. */
export function ArrivalSummary({
  form,
  race,
  button,
}: ArrivalSummaryProps): ReactNode {
  const {t} = useTranslation();
  const [day, time, distanceM, rank] = useWatch({
    control: form.control,
    name: ['day', 'time', 'distanceM', 'rank'],
  });
  const preview = useArrivalPreview(
    race.id,
    parseFlight({day, time, distanceM}, race),
  );
  return (
    <>
      {preview?.isSpeedTooHigh && (
        <Banner message={t('arrivals.speedTooHigh')} />
      )}
      <View className="flex-row flex-wrap items-center gap-2">
        <View accessible className="grow basis-[128px]">
          <AppText variant="labelSmall" color="textSecondary">
            {preview
              ? t('arrivals.rankNumber', {rank: rank || preview.rank})
              : t('imports.columns.speed')}
          </AppText>
          <View className="flex-row items-baseline gap-1">
            <AppText variant="titleSmall">
              {preview
                ? formatSpeed(preview.speedMpm, race.speedDecimalCount)
                : '–'}
            </AppText>
            <AppText variant="label" color="textSecondary">
              {t('units.mpm')}
            </AppText>
          </View>
        </View>
        {button}
      </View>
    </>
  );
}
