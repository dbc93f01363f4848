import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {MyRace} from '../../services/api/generated';
import {formatPigeonLabels} from '../../services/pigeonLabels';
import {AppText} from '../base/AppText';

/** Names the user's pigeons that have no result in a live or finished race, or says that all are home. */
export function PendingPigeonsText({myRace}: {myRace: MyRace}): ReactNode {
  const {t} = useTranslation();
  const pendingCount = myRace.entryCount - myRace.arrivalCount;
  if (pendingCount === 0) {
    // Without a basketing list, other pigeons of the user can still be flying.
    return (
      <AppText variant="label" color="textSecondary">
        {t(
          myRace.race.hasEntryList
            ? 'myRaces.allArrived'
            : 'myRaces.noEntryList',
        )}
      </AppText>
    );
  }
  return (
    <AppText variant="label" color="textSecondary">
      {t(
        myRace.race.status === 'live'
          ? 'myRaces.pendingPrefix'
          : 'myRaces.missingPrefix',
      )}
      <AppText variant="label">
        {formatPigeonLabels(myRace.pendingPigeonLabels, pendingCount)}
      </AppText>
    </AppText>
  );
}
