import {invalidateOperations} from '../../services/queryClient';

/** The socket reports the same change, but the organizer must see their own write without it. */
export function refreshRaceResults(): void {
  void invalidateOperations([
    'getRace',
    'listRaces',
    'listManagedResults',
    'getManagedResult',
    'listRaceEntries',
    'previewArrival',
  ]);
}
