import type {GeoPoint} from '../../utils/greatCircle';
import {useDispatchAction} from '../actionQueue/useDispatchAction';
import {usePickPoint} from '../forms/usePickPoint';
import {useProfile} from './useProfile';

/** Returns a function that opens the point picker and saves the chosen point as the user's loft. */
export function useChooseLoft(): () => Promise<GeoPoint | undefined> {
  const loft = useProfile()?.loft;
  const pickPoint = usePickPoint();
  const dispatchAction = useDispatchAction();
  return async () => {
    const point = await pickPoint('myLoft', loft);
    if (point) {
      dispatchAction({type: 'saveLoft', payload: point});
    }
    return point;
  };
}
