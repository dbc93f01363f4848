import type {ReactNode} from 'react';
import {useLineLabels} from '../../hooks/lines/useLineLabels';
import {useLineWeather} from '../../hooks/weather/useLineWeather';
import {zSavedLineInput} from '../../services/api/generated/zod.gen';
import type {GeoLine} from '../../utils/greatCircle';
import {convertToGeoLine} from '../../utils/lineGeometry';
import {NotFoundScreen} from '../notFound/NotFoundScreen';
import type {ScreenProps} from '../screenProps';
import {WeatherAlongLine} from './components/WeatherAlongLine';

const coordinatesSchema = zSavedLineInput.omit({name: true});

function LineWeather({
  line,
  name,
}: {
  line: GeoLine;
  name: string | undefined;
}): ReactNode {
  const {state, refetch} = useLineWeather(line);
  const labels = useLineLabels(line.end);
  return (
    <WeatherAlongLine
      subject={{line, name, ...labels}}
      state={state}
      onRefresh={refetch}
    />
  );
}

export function LineWeatherScreen({
  route: {params},
}: ScreenProps<'LineWeather'>): ReactNode {
  // A link can omit or garble the coordinates.
  if (!coordinatesSchema.safeParse(params).success) {
    return <NotFoundScreen />;
  }
  return <LineWeather line={convertToGeoLine(params)} name={params.name} />;
}
