import {NotFoundScreen} from '../../screens/notFound/NotFoundScreen';
import type {RouteTable} from '../routeTable';

export type VenueNavigationParamList = {
  VenueNavigation: undefined;
};

export const venueNavigationRoutes: RouteTable<VenueNavigationParamList> = {
  VenueNavigation: {screen: NotFoundScreen, path: 'navigation'},
};
