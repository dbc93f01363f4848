import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {Banner} from '../../../components/feedback/Banner';
import {ScrollContent} from '../../../components/layout/ScrollContent';
import {ForecastCredit} from '../../../components/weather/ForecastCredit';
import {WeatherMap} from '../../../components/weather/WeatherMap';
import type {LoadedWeatherState} from '../../../hooks/weather/useWeatherState';
import {formatDayAndTime} from '../../../services/timeFormat';
import {useHourSelection} from '../useHourSelection';
import type {WeatherSubject} from '../weatherSubject';
import {HourPanel} from './HourPanel';
import {WeatherTable} from './WeatherTable';
import {WindSummaryCard} from './WindSummaryCard';

const MAP_NOTICE_TOP = 8;

interface HourlyWeatherProps {
  subject: WeatherSubject;
  state: LoadedWeatherState;
  isMapShown: boolean;
  onRefresh: () => Promise<unknown>;
}

export function HourlyWeather({
  subject,
  state,
  isMapShown,
  onRefresh,
}: HourlyWeatherProps): ReactNode {
  const {t} = useTranslation();
  const {line, startLabel, endLabel, utcOffset, race} = subject;
  const selection = useHourSelection(state.weather, race);
  if (!selection) {
    return null;
  }
  const isStale = state.status === 'stale';
  const lacksBestHour =
    !selection.isReleased &&
    !selection.hours.some(hour => hour.estimate.isBest);
  return (
    <>
      {isMapShown ? (
        <View className="flex-1 px-4">
          <WeatherMap
            line={line}
            startLabel={startLabel}
            endLabel={endLabel}
            state={state}
            timeMs={selection.hour.timeMs}
            utcOffset={utcOffset}
            noticeTop={MAP_NOTICE_TOP}
            className="flex-1 overflow-hidden rounded-large"
          />
          <ForecastCredit />
        </View>
      ) : (
        <ScrollContent onRefresh={onRefresh}>
          {isStale && (
            <Banner
              icon={Clock}
              message={t('weather.staleMessage', {
                time: formatDayAndTime(state.weather.fetchedAt, utcOffset),
              })}
            />
          )}
          {state.status === 'stored' && (
            <Banner
              icon={Clock}
              tone="accent"
              message={t('weather.storedMessage')}
            />
          )}
          <WindSummaryCard
            selection={selection}
            utcOffset={utcOffset}
            isGreyed={isStale}
          />
          <WeatherTable samples={selection.hour.samples} isGreyed={isStale} />
          {lacksBestHour && <Banner message={t('weather.noBestHour')} />}
          <View>
            <AppText
              variant="labelSmall"
              color="textSecondary"
              className="px-1 pt-1">
              {t('weather.estimateNote')}
            </AppText>
            <ForecastCredit />
          </View>
        </ScrollContent>
      )}
      <HourPanel
        selection={selection}
        utcOffset={utcOffset}
        isGreyed={isStale}
      />
    </>
  );
}
