import {useTranslation} from 'react-i18next';
import type {Race} from '../../services/api/generated';
import {showToast} from '../../services/toast';
import {createRaceFollowTarget} from '../../store/actions/followActions';
import {useDispatchAction} from '../actionQueue/useDispatchAction';

/** Returns a function that unfollows a race and offers an undo. */
export function useUnfollowRace(): (race: Race) => void {
  const {t} = useTranslation();
  const dispatchAction = useDispatchAction();
  return race => {
    const payload = createRaceFollowTarget(race);
    dispatchAction({type: 'deleteFollow', payload});
    showToast({
      message: t('myRaces.unfollowed', {raceName: race.name}),
      action: {
        label: t('common.undo'),
        onPress: () => dispatchAction({type: 'saveFollow', payload}),
      },
    });
  };
}
