import {t} from 'i18next';
import {getPlatform} from '../../platform/appPlatform';
import {showToast} from '../../services/toast';
import {stopNavigation} from '../../store/venueNavigation/navigationController';
import type {Venue} from '../../store/venueNavigation/navigationSession';

export function formatVenueAddress({addressText, city}: Venue): string {
  return t('navigation.address', {addressText, city});
}

/** Passes the venue's address to the phone's map app, which takes over from any running session. */
export async function openVenueInMapApp(venue: Venue): Promise<void> {
  try {
    await getPlatform().location.openMapApp(formatVenueAddress(venue), venue);
  } catch {
    showToast({message: t('navigation.mapAppUnavailable'), tone: 'error'});
    return;
  }
  await stopNavigation();
}
