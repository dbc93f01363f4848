import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {Banner} from '../../../components/feedback/Banner';
import {
  parseFlight,
  type ArrivalForm,
} from '../../../hooks/arrivals/arrivalForm';
import {useArrivalPreview} from '../../../hooks/arrivals/useArrivalPreview';
import {useIsNarrowScreen} from '../../../hooks/device/useIsNarrowScreen';
import type {Race} from '../../../services/api/generated';
import {formatSpeed} from '../../../utils/numberFormat';

interface SpeedPreviewProps {
  form: ArrivalForm;
  race: Race;
  day: string | undefined;
  button: ReactNode;
}

/** The rank and speed that the typed arrival would get, beside the button that saves it. */
export function SpeedPreview({
  form,
  race,
  day = '',
  button,
}: SpeedPreviewProps): ReactNode {
  const {t} = useTranslation();
  const isNarrowScreen = useIsNarrowScreen();
  const [time, distanceM, rank] = useWatch({
    control: form.control,
    name: ['time', 'distanceM', 'rank'],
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
        <View
          accessible
          className={isNarrowScreen ? 'w-full' : 'min-w-[128px] grow'}>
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
