import {t} from 'i18next';
import {formatKilometers} from '../utils/numberFormat';

/** Returns "498 km", with a no-break space. */
export function formatDistance(distanceM: number, decimalCount = 0): string {
  return `${formatKilometers(distanceM, decimalCount)}\u00a0${t('units.km')}`;
}
