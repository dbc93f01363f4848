import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import Wind from 'iconsax-react-nativejs/dist/esm/Wind';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/base/Card';
import {Divider} from '../../../components/base/Divider';
import {ListRow} from '../../../components/base/ListRow';
import {StatGroup} from '../../../components/base/StatGroup';
import type {WeatherState} from '../../../hooks/weather/useWeatherState';
import {formatBearing, formatCompassPoint} from '../../../services/lineFormat';
import {formatDayAndTime} from '../../../services/timeFormat';
import {
  findNextBestHour,
  listWeatherHours,
} from '../../../services/weatherHours';
import {
  computeBearingDeg,
  computeDistanceM,
  type GeoLine,
} from '../../../utils/greatCircle';
import {formatKilometers} from '../../../utils/numberFormat';

interface LineSummaryCardProps {
  line: GeoLine;
  state: WeatherState;
  nowMs: number;
  onOpenWeather: () => void;
}

export function LineSummaryCard({
  line: {start, end},
  state,
  nowMs,
  onOpenWeather,
}: LineSummaryCardProps): ReactNode {
  const {t} = useTranslation();
  const bearingDeg = computeBearingDeg(start, end);
  const bestHour =
    'weather' in state
      ? findNextBestHour(listWeatherHours(state.weather), nowMs)
      : undefined;
  return (
    <Card className="pb-1">
      <View className="px-4 py-3">
        <StatGroup
          stats={[
            {
              label: t('lines.distance'),
              value: formatKilometers(computeDistanceM(start, end), 3),
              unit: t('units.km'),
            },
            {
              label: t('lines.bearing'),
              value: formatBearing(bearingDeg),
              unit: formatCompassPoint(bearingDeg),
            },
          ]}
        />
      </View>
      <Divider className="mx-4" />
      {bestHour ? (
        <ListRow
          icon={TickCircle}
          tone={state.status === 'stale' ? 'neutral' : 'positive'}
          label={formatDayAndTime(bestHour.timeMs)}
          description={t('lines.nextBestRelease')}
          onPress={onOpenWeather}
        />
      ) : (
        <ListRow
          icon={Wind}
          label={t('weather.title')}
          description={t('lines.compareHours')}
          onPress={onOpenWeather}
        />
      )}
    </Card>
  );
}
