import {NotFoundScreen} from '../../screens/notFound/NotFoundScreen';
import type {RouteTable} from '../routeTable';

export type LineParamList = {
  DrawLine: {raceId?: string} | undefined;
  SavedLines: undefined;
  RaceWeather: {raceId: string};
  TrainingReleases: undefined;
};

export const lineRoutes: RouteTable<LineParamList> = {
  DrawLine: {screen: NotFoundScreen, path: 'lines/draw'},
  SavedLines: {screen: NotFoundScreen, path: 'lines', access: 'user'},
  RaceWeather: {screen: NotFoundScreen, path: 'races/:raceId/weather'},
  TrainingReleases: {
    screen: NotFoundScreen,
    path: 'training-releases',
    access: 'user',
  },
};
