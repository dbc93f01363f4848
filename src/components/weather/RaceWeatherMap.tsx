import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useCurrentTimeMs} from '../../hooks/device/useCurrentTimeMs';
import {useRaceWeather} from '../../hooks/weather/useRaceWeather';
import type {Race} from '../../services/api/generated';
import {getRaceWeatherTimeMs} from '../../services/weatherHours';
import {getRaceLine} from '../../utils/greatCircle';
import {FullBleedWeatherMap} from './FullBleedWeatherMap';
import {getRaceLineLabels} from './raceLineLabels';

export function RaceWeatherMap({
  race,
  className,
}: {
  race: Race;
  className: string;
}): ReactNode {
  const navigation = useNavigation();
  const nowMs = useCurrentTimeMs();
  const {state, refetch} = useRaceWeather(race);
  return (
    <FullBleedWeatherMap
      line={getRaceLine(race)}
      {...getRaceLineLabels(race)}
      state={state}
      timeMs={getRaceWeatherTimeMs(race, nowMs)}
      utcOffset={race.utcOffset}
      onOpenWeather={() =>
        navigation.navigate('RaceWeather', {raceId: race.id})
      }
      onRetry={() => void refetch()}
      className={className}
    />
  );
}
