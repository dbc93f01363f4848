import {t} from 'i18next';
import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import MinusCirlce from 'iconsax-react-nativejs/dist/esm/MinusCirlce';
import {
  deleteFollow,
  saveFollow,
  type Follow,
  type Race,
} from '../../services/api/generated';
import {listMyFollowsOptions} from '../../services/api/generated/@tanstack/react-query.gen';
import {updateMyRacePages} from '../../services/myRaceCache';
import {createEmptyMyRace} from '../../services/myRaceChanges';
import {updateCachedItems, type OperationId} from '../../services/queryClient';
import {upsertById} from '../../utils/collections';
import {defineAction} from './actionDefinition';

export interface FollowTarget extends Pick<Follow, 'targetType' | 'targetId'> {
  targetName: string;
  /** Lets My Races list a followed race before the server has answered. */
  race?: Race;
}

export function createRaceFollowTarget(race: Race): FollowTarget {
  return {targetType: 'race', targetId: race.id, targetName: race.name, race};
}

const AFFECTED_OPERATIONS: OperationId[] = [
  'listMyFollows',
  'listMyRaces',
  'listPosts',
  'getUserProfile',
  'getOrganizer',
  'listOrganizers',
];

export const followActions = {
  saveFollow: defineAction({
    sendRequest: ({targetType, targetId}: FollowTarget) =>
      saveFollow({path: {targetType, targetId}}),
    updateCache({race}, follow) {
      updateCachedItems(listMyFollowsOptions().queryKey, follows =>
        upsertById(follows, follow),
      );
      if (race) {
        updateMyRacePages((page, pageIndex) =>
          pageIndex === 0
            ? {...page, items: [createEmptyMyRace(race), ...page.items]}
            : page,
        );
      }
    },
    affectedOperations: AFFECTED_OPERATIONS,
    describeAction: ({targetType, targetName}) => ({
      icon: Flag,
      title: t(`follow.saveAction.${targetType}`),
      subject: targetName,
    }),
  }),

  deleteFollow: defineAction({
    sendRequest: ({targetType, targetId}: FollowTarget) =>
      deleteFollow({path: {targetType, targetId}}),
    updateCache({targetId}) {
      updateCachedItems(listMyFollowsOptions().queryKey, follows =>
        follows.filter(follow => follow.targetId !== targetId),
      );
      updateMyRacePages(page => ({
        ...page,
        items: page.items.filter(({race}) => race.id !== targetId),
      }));
    },
    affectedOperations: AFFECTED_OPERATIONS,
    describeAction: ({targetName}) => ({
      icon: MinusCirlce,
      title: t('follow.unfollow'),
      subject: targetName,
    }),
  }),
};
