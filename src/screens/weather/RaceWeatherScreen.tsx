import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryFallback} from '../../components/feedback/QueryFallback';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {StackHeader} from '../../components/layout/StackHeader';
import {getRaceLineLabels} from '../../components/weather/raceLineLabels';
import {useRace} from '../../hooks/races/useRace';
import {useRaceWeather} from '../../hooks/weather/useRaceWeather';
import type {Race} from '../../services/api/generated';
import {getRaceLine} from '../../utils/greatCircle';
import type {ScreenProps} from '../screenProps';
import {WeatherAlongLine} from './components/WeatherAlongLine';
import {WeatherSkeleton} from './components/WeatherFallback';

function RaceWeather({race}: {race: Race}): ReactNode {
  const {state, arrivalEstimate, refetch} = useRaceWeather(race);
  return (
    <WeatherAlongLine
      subject={{
        line: getRaceLine(race),
        name: race.name,
        ...getRaceLineLabels(race),
        utcOffset: race.utcOffset,
        race: {status: race.status, releaseAt: race.releaseAt, arrivalEstimate},
      }}
      state={state}
      onRefresh={refetch}
    />
  );
}

export function RaceWeatherScreen({
  route,
}: ScreenProps<'RaceWeather'>): ReactNode {
  const {t} = useTranslation();
  const query = useRace(route.params.raceId);
  if (query.data) {
    return <RaceWeather race={query.data} />;
  }
  return (
    <Screen header={<StackHeader title={t('weather.title')} />}>
      <ScrollContent>
        <QueryFallback query={query} skeleton={<WeatherSkeleton />} />
      </ScrollContent>
    </Screen>
  );
}
