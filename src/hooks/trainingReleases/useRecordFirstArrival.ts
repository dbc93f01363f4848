import {useTranslation} from 'react-i18next';
import {getPlatform} from '../../platform/appPlatform';
import {formatInstant} from '../../services/timeFormat';
import {showToast} from '../../services/toast';
import {useDispatchAction} from '../actionQueue/useDispatchAction';
import type {MyTrainingRelease} from './useTrainingReleases';

/** Returns a function that saves the current time as a release's first arrival and offers an undo. */
export function useRecordFirstArrival(): (release: MyTrainingRelease) => void {
  const {t} = useTranslation();
  const dispatchAction = useDispatchAction();
  return ({distanceM, speedMpm, isQueued, ...payload}) => {
    const firstArrivalAt = new Date(
      getPlatform().clock.getTimeMs(),
    ).toISOString();
    dispatchAction({
      type: 'saveTrainingRelease',
      payload: {...payload, firstArrivalAt},
    });
    showToast({
      message: t('trainingReleases.arrivalRecorded', {
        time: formatInstant(firstArrivalAt, 'timeWithSeconds'),
      }),
      action: {
        label: t('common.undo'),
        onPress: () => dispatchAction({type: 'saveTrainingRelease', payload}),
      },
    });
  };
}
