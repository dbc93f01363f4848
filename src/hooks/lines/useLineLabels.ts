import {useTranslation} from 'react-i18next';
import type {GeoPoint} from '../../utils/greatCircle';
import {isSamePoint} from '../../utils/lineGeometry';
import {useProfile} from '../account/useProfile';

/** Returns the names of both ends of a user's line that ends at `end`. */
export function useLineLabels(end: GeoPoint | undefined): {
  startLabel: string;
  endLabel: string;
} {
  const {t} = useTranslation();
  const loft = useProfile()?.loft;
  return {
    startLabel: t('lines.release'),
    endLabel: t(
      end && isSamePoint(end, loft)
        ? 'pointPicker.purpose.myLoft'
        : 'pointPicker.purpose.end',
    ),
  };
}
