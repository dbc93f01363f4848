import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {showErrorToast} from '../../services/toast';
import {startNavigation} from '../../store/venueNavigation/navigationController';
import {
  requestNavigationPermissions,
  type PermissionFailure,
} from '../../store/venueNavigation/navigationPermissions';
import type {Venue} from '../../store/venueNavigation/navigationSession';
import {useVenueNavigationStore} from '../../store/venueNavigation/navigationStore';

interface NavigationStarter {
  /** Opens the Navigation screen, after starting a session unless one to the venue is running. */
  openNavigation: () => void;
  isStarting: boolean;
  isNavigating: boolean;
  failure: PermissionFailure | undefined;
}

export function useStartNavigation(venue: Venue): NavigationStarter {
  const navigation = useNavigation();
  const isNavigating = useVenueNavigationStore(
    state => state.session?.venue.id === venue.id,
  );
  const {mutate, isPending, data} = useMutation({
    async mutationFn() {
      if (!isNavigating) {
        const result = await requestNavigationPermissions();
        if ('failure' in result) {
          return result.failure;
        }
        startNavigation(venue, result);
      }
      navigation.navigate('VenueNavigation');
      return undefined;
    },
    onError: showErrorToast,
  });
  return {
    openNavigation: () => mutate(),
    isStarting: isPending,
    isNavigating,
    failure: data,
  };
}
