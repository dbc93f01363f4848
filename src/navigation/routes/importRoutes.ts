import type {ImportTarget} from '../../hooks/imports/useImport';
import {ConsoleResultScreen} from '../../screens/consoleResults/ConsoleResultScreen';
import {ConsoleResultsScreen} from '../../screens/consoleResults/ConsoleResultsScreen';
import {ImportScreen} from '../../screens/imports/ImportScreen';
import type {RouteTable} from '../routeTable';

export type ImportParamList = {
  Import: {raceId: string; target: ImportTarget};
  ConsoleResults: {raceId: string};
  ConsoleResult: {raceId: string; resultId: string};
};

export const importRoutes: RouteTable<ImportParamList> = {
  Import: {
    screen: ImportScreen,
    path: 'console/races/:raceId/import/:target(results|entries)',
    access: 'organizer',
  },
  ConsoleResults: {
    screen: ConsoleResultsScreen,
    path: 'console/races/:raceId/results',
    access: 'organizer',
  },
  ConsoleResult: {
    screen: ConsoleResultScreen,
    path: 'console/races/:raceId/results/:resultId',
    access: 'organizer',
  },
};
