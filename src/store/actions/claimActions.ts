import {t} from 'i18next';
import Medal from 'iconsax-react-nativejs/dist/esm/Medal';
import MinusCirlce from 'iconsax-react-nativejs/dist/esm/MinusCirlce';
import {
  claimRaceResults,
  claimResult,
  releaseClaim,
  type ResultEntry,
} from '../../services/api/generated';
import {updateMyRacePages, updateMyResults} from '../../services/myRaceCache';
import {
  applyClaimToRace,
  applyClaimToResult,
  type ClaimChange,
} from '../../services/myRaceChanges';
import type {OperationId} from '../../services/queryClient';
import {defineAction} from './actionDefinition';

export type ClaimTarget = Pick<
  ResultEntry,
  'id' | 'raceId' | 'rank' | 'ringNumber'
>;

interface RaceTarget {
  raceId: string;
  raceName: string;
}

const AFFECTED_OPERATIONS: OperationId[] = [
  'getMyRace',
  'listMyRaces',
  'listMyFollows',
];

function cacheClaimChange(change: ClaimChange): void {
  updateMyResults(change.raceId, result => applyClaimToResult(result, change));
  updateMyRacePages(page => ({
    ...page,
    items: page.items.map(myRace => applyClaimToRace(myRace, change)),
  }));
}

export const claimActions = {
  claimResult: defineAction({
    sendRequest: ({id}: ClaimTarget) => claimResult({path: {id}}),
    updateCache: result =>
      cacheClaimChange({raceId: result.raceId, result, isClaimed: true}),
    affectedOperations: AFFECTED_OPERATIONS,
    describeAction: ({ringNumber}) => ({
      icon: Medal,
      title: t('claims.claimResult'),
      subject: ringNumber,
    }),
  }),

  claimRaceResults: defineAction({
    sendRequest: ({raceId}: RaceTarget) =>
      claimRaceResults({path: {id: raceId}}),
    updateCache: ({raceId}) => cacheClaimChange({raceId, isClaimed: true}),
    affectedOperations: AFFECTED_OPERATIONS,
    describeAction: ({raceName}) => ({
      icon: Medal,
      title: t('claims.claimRaceResults'),
      subject: raceName,
    }),
  }),

  releaseClaim: defineAction({
    sendRequest: ({id}: ClaimTarget) => releaseClaim({path: {id}}),
    updateCache: result =>
      cacheClaimChange({raceId: result.raceId, result, isClaimed: false}),
    affectedOperations: AFFECTED_OPERATIONS,
    describeAction: ({ringNumber}) => ({
      icon: MinusCirlce,
      title: t('claims.releaseClaim'),
      subject: ringNumber,
    }),
  }),
};
