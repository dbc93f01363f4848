import {DrawLineScreen} from '../../screens/lines/DrawLineScreen';
import {LineDetailScreen} from '../../screens/lines/LineDetailScreen';
import {SavedLinesScreen} from '../../screens/lines/SavedLinesScreen';
import {TrainingReleaseFormScreen} from '../../screens/trainingReleases/TrainingReleaseFormScreen';
import {TrainingReleasesScreen} from '../../screens/trainingReleases/TrainingReleasesScreen';
import {LineWeatherScreen} from '../../screens/weather/LineWeatherScreen';
import {RaceWeatherScreen} from '../../screens/weather/RaceWeatherScreen';
import type {LineCoordinates} from '../../utils/lineGeometry';
import type {RouteTable} from '../routeTable';

export type LineParamList = {
  DrawLine: {raceId?: string; lineId?: string; actionId?: string} | undefined;
  SavedLines: undefined;
  LineDetail: {lineId: string};
  LineWeather: LineCoordinates & {name?: string};
  RaceWeather: {raceId: string};
  TrainingReleases: undefined;
  TrainingReleaseForm: {releaseId?: string; actionId?: string} | undefined;
};

export const lineRoutes: RouteTable<LineParamList> = {
  DrawLine: {screen: DrawLineScreen, path: 'lines/draw'},
  SavedLines: {screen: SavedLinesScreen, path: 'lines', access: 'user'},
  LineDetail: {screen: LineDetailScreen, path: 'lines/:lineId', access: 'user'},
  LineWeather: {
    screen: LineWeatherScreen,
    path: 'lines/weather',
    parse: {startLat: Number, startLng: Number, endLat: Number, endLng: Number},
  },
  RaceWeather: {screen: RaceWeatherScreen, path: 'races/:raceId/weather'},
  TrainingReleases: {
    screen: TrainingReleasesScreen,
    path: 'training-releases',
    access: 'user',
  },
  TrainingReleaseForm: {
    screen: TrainingReleaseFormScreen,
    path: 'training-releases/edit',
    access: 'user',
  },
};
