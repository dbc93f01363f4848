import {NotFoundScreen} from '../../screens/notFound/NotFoundScreen';
import type {RouteTable} from '../routeTable';

export type RaceParamList = {
  RaceDetail: {raceId: string};
  Results: {raceId: string};
  RaceEntries: {raceId: string};
};

export const raceRoutes: RouteTable<RaceParamList> = {
  RaceDetail: {screen: NotFoundScreen, path: 'races/:raceId'},
  Results: {screen: NotFoundScreen, path: 'races/:raceId/results'},
  RaceEntries: {screen: NotFoundScreen, path: 'races/:raceId/entries'},
};
