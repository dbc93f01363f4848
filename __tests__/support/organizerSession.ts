import {FAKE_ORGANIZER_ID} from '../../dev/api/raceApi';
import {storeSession} from './environment';

/** Signs in as the approved organizer of the fake races. */
export async function storeOrganizerSession() {
  await storeSession({
    role: 'organizer',
    organizerId: FAKE_ORGANIZER_ID,
    organizerStatus: 'approved',
  });
}
