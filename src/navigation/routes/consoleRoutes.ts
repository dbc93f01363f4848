import {NotFoundScreen} from '../../screens/notFound/NotFoundScreen';
import type {RouteTable} from '../routeTable';

export type ConsoleParamList = {
  Console: undefined;
  ConsoleRace: {raceId: string};
  RaceForm: {raceId?: string} | undefined;
};

export const consoleRoutes: RouteTable<ConsoleParamList> = {
  Console: {screen: NotFoundScreen, path: 'console', access: 'organizer'},
  ConsoleRace: {
    screen: NotFoundScreen,
    path: 'console/races/:raceId',
    access: 'organizer',
  },
  RaceForm: {
    screen: NotFoundScreen,
    path: 'console/races/edit',
    access: 'organizer',
  },
};
