import type {LinkingOptions} from '@react-navigation/native';
import {LINK_PREFIX} from '../constants/links';
import {STACK_ROUTES, type RootStackParamList} from './rootRoutes';

export const LINKING: LinkingOptions<RootStackParamList> = {
  prefixes: [LINK_PREFIX],
  config: {
    // Puts the tabs under a linked screen, so that Back always has a destination.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Home: '',
          Races: 'races',
          MyRaces: 'my-races',
          Feed: 'circle',
          Me: 'me',
        },
      },
      ...Object.fromEntries(
        STACK_ROUTES.map(([name, {path, parse}]) => [name, {path, parse}]),
      ),
    },
  },
};
