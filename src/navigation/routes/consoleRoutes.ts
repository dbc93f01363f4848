import {ConsoleRaceScreen} from '../../screens/console/ConsoleRaceScreen';
import {ConsoleScreen} from '../../screens/console/ConsoleScreen';
import {RaceFormScreen} from '../../screens/console/RaceFormScreen';
import type {RouteTable} from '../routeTable';

export type ConsoleParamList = {
  Console: undefined;
  ConsoleRace: {raceId: string};
  RaceForm: {raceId?: string; firstGroup?: 'speed'} | undefined;
};

export const consoleRoutes: RouteTable<ConsoleParamList> = {
  Console: {screen: ConsoleScreen, path: 'console', access: 'organizer'},
  ConsoleRace: {
    screen: ConsoleRaceScreen,
    path: 'console/races/:raceId',
    access: 'organizer',
  },
  RaceForm: {
    screen: RaceFormScreen,
    path: 'console/races/edit',
    access: 'organizer',
  },
};
