import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useCurrentTimeMs} from '../../hooks/device/useCurrentTimeMs';
import {useRaceWeather} from '../../hooks/weather/useRaceWeather';
import type {Race} from '../../services/api/generated';
import {getRaceLine} from '../../utils/greatCircle';
import {FullBleedWeatherMap} from './FullBleedWeatherMap';
import {getRaceLineLabels} from './raceLineLabels';

/** The chips show the current hour while the race is live, and otherwise the hour of its release. */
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
      timeMs={race.status === 'live' ? nowMs : Date.parse(race.releaseAt)}
      utcOffset={race.utcOffset}
      onOpenWeather={() =>
        navigation.navigate('RaceWeather', {raceId: race.id})
      }
      onRetry={() => void refetch()}
      className={className}
    />
  );
}
