import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, COMPACT_FONT_SCALE} from '../../../components/base/AppText';
import {Card} from '../../../components/base/Card';
import {Banner} from '../../../components/feedback/Banner';
import {getTailwindColor} from '../../../components/weather/windColors';
import type {ArrivalEstimate} from '../../../services/api/generated';
import {computeDayOffset, formatInstant} from '../../../services/timeFormat';
import {
  formatArrivalWindow,
  formatSignedNumber,
  isHeadwind,
} from '../../../services/weatherFormat';
import type {HourSelection} from '../useHourSelection';
import {WindChart} from './WindChart';

interface WindSummaryCardProps {
  selection: HourSelection;
  utcOffset: string | undefined;
  isGreyed: boolean;
}

/** Returns the weekday of the first arrival, or undefined when that is the day of the release. */
function formatArrivalDay(
  {releaseAt, window}: ArrivalEstimate,
  utcOffset: string | undefined,
): string | undefined {
  return window &&
    computeDayOffset(window.earliestAt, utcOffset) !==
      computeDayOffset(releaseAt, utcOffset)
    ? formatInstant(window.earliestAt, 'weekday', utcOffset)
    : undefined;
}

export function WindSummaryCard({
  selection: {hour, estimate},
  utcOffset,
  isGreyed,
}: WindSummaryCardProps): ReactNode {
  const {t} = useTranslation();
  const {meanTailwindMps} = hour.estimate;
  return (
    <Card className="gap-1.5 px-4 py-3">
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <View accessible>
          <AppText
            variant="labelSmall"
            color="textSecondary"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {[
              t('weather.estimatedArrival'),
              estimate && formatArrivalDay(estimate, utcOffset),
            ]
              .filter(Boolean)
              .join(' · ')}
          </AppText>
          <AppText
            variant="titleMedium"
            color={isGreyed ? 'iconInactive' : 'textPrimary'}>
            {estimate?.window
              ? formatArrivalWindow(estimate.window, utcOffset)
              : t('weather.noEstimate')}
          </AppText>
        </View>
        <View accessible className="grow items-end">
          <AppText
            variant="labelSmall"
            color="textSecondary"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {t(
              isHeadwind(meanTailwindMps)
                ? 'weather.meanHeadwind'
                : 'weather.meanTailwind',
            )}
          </AppText>
          <AppText
            variant="titleMedium"
            color={getTailwindColor(meanTailwindMps, isGreyed)}>
            {formatSignedNumber(meanTailwindMps)}{' '}
            <AppText
              variant="label"
              color="textSecondary"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {t('units.mps')}
            </AppText>
          </AppText>
        </View>
      </View>
      <View className={clsx(isGreyed && 'opacity-50')}>
        <WindChart hour={hour} />
      </View>
      {estimate && estimate.status !== 'estimated' && (
        <Banner message={t(`weather.estimateStatus.${estimate.status}`)} />
      )}
    </Card>
  );
}
