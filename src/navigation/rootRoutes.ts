import type {NavigatorScreenParams} from '@react-navigation/native';
import {accountRoutes, type AccountParamList} from './routes/accountRoutes';
import {consoleRoutes, type ConsoleParamList} from './routes/consoleRoutes';
import {feedRoutes, type FeedParamList} from './routes/feedRoutes';
import {importRoutes, type ImportParamList} from './routes/importRoutes';
import {lineRoutes, type LineParamList} from './routes/lineRoutes';
import {
  organizerRoutes,
  type OrganizerParamList,
} from './routes/organizerRoutes';
import {pigeonRoutes, type PigeonParamList} from './routes/pigeonRoutes';
import {raceRoutes, type RaceParamList} from './routes/raceRoutes';
import {
  venueNavigationRoutes,
  type VenueNavigationParamList,
} from './routes/venueNavigationRoutes';
import type {RouteDefinition} from './routeTable';
import type {TabParamList} from './TabNavigator';

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AccountParamList &
  ConsoleParamList &
  FeedParamList &
  ImportParamList &
  LineParamList &
  OrganizerParamList &
  PigeonParamList &
  RaceParamList &
  VenueNavigationParamList;

/** Every screen that opens above the tabs. */
export const STACK_ROUTES = Object.entries({
  ...accountRoutes,
  ...consoleRoutes,
  ...feedRoutes,
  ...importRoutes,
  ...lineRoutes,
  ...organizerRoutes,
  ...pigeonRoutes,
  ...raceRoutes,
  ...venueNavigationRoutes,
}) as [keyof RootStackParamList, RouteDefinition<unknown>][];
