import {RaceDetailScreen} from '../../screens/raceDetail/RaceDetailScreen';
import {RaceEntriesScreen} from '../../screens/raceEntries/RaceEntriesScreen';
import {ResultsScreen} from '../../screens/results/ResultsScreen';
import type {RouteTable} from '../routeTable';

export type RaceParamList = {
  RaceDetail: {raceId: string};
  Results: {raceId: string; filter?: 'mine'; search?: string};
  RaceEntries: {raceId: string; search?: string};
};

export const raceRoutes: RouteTable<RaceParamList> = {
  RaceDetail: {screen: RaceDetailScreen, path: 'races/:raceId'},
  Results: {screen: ResultsScreen, path: 'races/:raceId/results'},
  RaceEntries: {screen: RaceEntriesScreen, path: 'races/:raceId/entries'},
};
