import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import Refresh from 'iconsax-react-nativejs/dist/esm/Refresh';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/base/Card';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {Skeleton, SkeletonBlock} from '../../../components/feedback/Skeleton';
import {WeatherUnavailableGlyph} from '../../../components/weather/weatherGlyphs';
import type {
  LoadedWeatherState,
  WeatherState,
} from '../../../hooks/weather/useWeatherState';
import {formatInstant} from '../../../services/timeFormat';

const SKELETON_ROW_COUNT = 7;

export function WeatherSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Card className="gap-3 p-4">
        <View className="flex-row justify-between">
          <SkeletonBlock className="h-7 w-36 rounded-full" />
          <SkeletonBlock className="h-7 w-20 rounded-full" />
        </View>
        <SkeletonBlock className="h-[120px] rounded-medium" />
      </Card>
      <Card className="gap-3.5 p-4">
        {Array.from({length: SKELETON_ROW_COUNT}, (_, index) => (
          <View key={index} className="flex-row items-center gap-4">
            <SkeletonBlock className="h-3.5 w-8 rounded-full" />
            <SkeletonBlock className="h-3.5 flex-1 rounded-full" />
            <SkeletonBlock className="h-[26px] w-12 rounded-small" />
          </View>
        ))}
      </Card>
    </Skeleton>
  );
}

interface WeatherFallbackProps {
  state: Exclude<WeatherState, LoadedWeatherState>;
  utcOffset: string | undefined;
  onRetry: () => void;
}

export function WeatherFallback({
  state,
  utcOffset,
  onRetry,
}: WeatherFallbackProps): ReactNode {
  const {t} = useTranslation();
  switch (state.status) {
    case 'loading':
      return <WeatherSkeleton />;
    case 'beyondForecast':
      return (
        <EmptyState
          icon={Calendar}
          title={t('weather.availableOn', {
            date: formatInstant(state.availableAt, 'monthDay', utcOffset),
          })}
          message={t('weather.beyondForecastMessage', {
            date: formatInstant(
              state.availableAt,
              'weekdayMonthDay',
              utcOffset,
            ),
            time: formatInstant(state.availableAt, 'time', utcOffset),
          })}
        />
      );
    case 'notStored':
      return (
        <EmptyState
          icon={WeatherUnavailableGlyph}
          tone="neutral"
          title={t('weather.notStored')}
          message={t('weather.notStoredMessage')}
        />
      );
    case 'unavailable':
      return (
        <EmptyState
          icon={WeatherUnavailableGlyph}
          tone="warning"
          title={t('weather.unavailable')}
          message={t('weather.unavailableMessage')}
          action={{
            label: t('common.tryAgain'),
            icon: Refresh,
            onPress: onRetry,
          }}
        />
      );
  }
}
