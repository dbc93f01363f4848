import Cup from 'iconsax-react-nativejs/dist/esm/Cup';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {Badge} from '../../../components/base/Badge';
import {Card} from '../../../components/base/Card';
import {LineChart} from '../../../components/charts/LineChart';
import {SkeletonBlock} from '../../../components/feedback/Skeleton';
import {useCurrentTimeMs} from '../../../hooks/device/useCurrentTimeMs';
import {useArrivalCurve} from '../../../hooks/results/useArrivalCurve';
import type {Race, ResultEntry} from '../../../services/api/generated';
import {formatCount, formatKnownTotal} from '../../../utils/numberFormat';
import {createArrivalChart} from '../arrivalChart';

interface ArrivalProgressCardProps {
  race: Race;
  myResults: ResultEntry[];
}

function PrizeBadge({
  race: {status, prizeCount, arrivalCount},
}: {
  race: Race;
}): ReactNode {
  const {t} = useTranslation();
  if (status !== 'live' || prizeCount === null) {
    return null;
  }
  const count = prizeCount - arrivalCount;
  return count > 0 ? (
    <Badge
      icon={Cup}
      tone="warning"
      label={t('results.prizesLeft', {count, total: formatCount(count)})}
    />
  ) : (
    <Badge icon={Cup} tone="neutral" label={t('results.noPrizesLeft')} />
  );
}

function ArrivalChart({race, myResults}: ArrivalProgressCardProps): ReactNode {
  const {t} = useTranslation();
  const nowMs = useCurrentTimeMs();
  const {data: curve, isLoading, isFetched} = useArrivalCurve(race);
  if (!curve) {
    return (
      isLoading &&
      !isFetched && (
        <SkeletonBlock className="mb-1 mt-2 h-[84px] rounded-medium" />
      )
    );
  }
  return (
    <LineChart
      {...createArrivalChart({race, curve, myResults, nowMs})}
      height={96}
      isSmooth
      yAxisSide="right"
      formatYTick={count => (Number.isInteger(count) ? formatCount(count) : '')}
      accessibilityLabel={t('results.curveLabel', {
        total: formatCount(race.arrivalCount),
      })}
    />
  );
}

function MarkerLegend(): ReactNode {
  const {t} = useTranslation();
  return (
    <View className="flex-row items-center gap-1.5">
      <View className="h-2.5 w-2.5 rounded-full border border-onPrimary bg-primary" />
      <AppText variant="labelSmall" color="textSecondary">
        {t('results.yourBirds')}
      </AppText>
    </View>
  );
}

export function ArrivalProgressCard({
  race,
  myResults,
}: ArrivalProgressCardProps): ReactNode {
  const {t} = useTranslation();
  const total = formatKnownTotal(race.arrivalCount, race.entryCount);
  return (
    <Card className="px-4 pb-2 pt-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <AppText variant="titleLarge">
          {formatCount(race.arrivalCount)}{' '}
          <AppText
            variant="label"
            color="textSecondary"
            className="tracking-normal">
            {total ? t('results.ofTotalHome', {total}) : t('results.home')}
          </AppText>
        </AppText>
        <PrizeBadge race={race} />
        {myResults.length > 0 && <MarkerLegend />}
      </View>
      <ArrivalChart race={race} myResults={myResults} />
    </Card>
  );
}
