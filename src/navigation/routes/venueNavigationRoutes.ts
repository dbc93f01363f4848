import {VenueNavigationScreen} from '../../screens/venueNavigation/VenueNavigationScreen';
import type {RouteTable} from '../routeTable';

export type VenueNavigationParamList = {
  VenueNavigation: undefined;
};

export const venueNavigationRoutes: RouteTable<VenueNavigationParamList> = {
  VenueNavigation: {screen: VenueNavigationScreen, path: 'navigation'},
};
