import {NotFoundScreen} from '../../screens/notFound/NotFoundScreen';
import type {RouteTable} from '../routeTable';

export type ImportParamList = {
  Import: {raceId: string; target: 'results' | 'entries'};
  ConsoleResults: {raceId: string};
};

export const importRoutes: RouteTable<ImportParamList> = {
  Import: {
    screen: NotFoundScreen,
    path: 'console/races/:raceId/import/:target',
    access: 'organizer',
  },
  ConsoleResults: {
    screen: NotFoundScreen,
    path: 'console/races/:raceId/results',
    access: 'organizer',
  },
};
