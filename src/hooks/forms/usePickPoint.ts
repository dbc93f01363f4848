import {useNavigation} from '@react-navigation/native';
import {pointRequest} from '../../store/screenRequest';
import type {GeoPoint} from '../../utils/greatCircle';

export type PointPurpose = 'release' | 'loft' | 'myLoft' | 'end' | 'venue';

/** Returns a function that opens the point picker and resolves with undefined when the user goes back. */
export function usePickPoint(): (
  purpose: PointPurpose,
  initialPoint?: GeoPoint | null,
) => Promise<GeoPoint | undefined> {
  const navigation = useNavigation();
  return (purpose, initialPoint) => {
    navigation.navigate('PointPicker', {purpose, ...initialPoint});
    return pointRequest.waitForResult();
  };
}
