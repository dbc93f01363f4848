import {t} from 'i18next';
import ProfileRemove from 'iconsax-react-nativejs/dist/esm/ProfileRemove';
import ProfileTick from 'iconsax-react-nativejs/dist/esm/ProfileTick';
import Warning2 from 'iconsax-react-nativejs/dist/esm/Warning2';
import {
  blockUser,
  saveReport,
  unblockUser,
  type ReportReason,
  type SaveReportData,
  type UserSummary,
} from '../../services/api/generated';
import {listBlockedUsersOptions} from '../../services/api/generated/@tanstack/react-query.gen';
import {updateCachedItems, type OperationId} from '../../services/queryClient';
import {removeById, upsertById} from '../../utils/collections';
import {defineAction} from './actionDefinition';

export type ReportTarget = SaveReportData['path'] & {authorName: string};

const BLOCK_AFFECTED_OPERATIONS: OperationId[] = [
  'listBlockedUsers',
  'listPosts',
  'listComments',
  'listMyFollows',
  'getUserProfile',
];

export const moderationActions = {
  saveReport: defineAction({
    sendRequest: ({
      targetType,
      targetId,
      reason,
    }: ReportTarget & {reason: ReportReason}) =>
      saveReport({path: {targetType, targetId}, body: {reason}}),
    // The app never reads reports.
    updateCache: () => undefined,
    affectedOperations: [],
    describeAction: ({targetType, authorName}) => ({
      icon: Warning2,
      title: t(`moderation.report.${targetType}`),
      subject: authorName,
    }),
  }),

  blockUser: defineAction({
    sendRequest: ({id}: UserSummary) => blockUser({path: {id}}),
    updateCache(user) {
      updateCachedItems(listBlockedUsersOptions().queryKey, users =>
        upsertById(users, user),
      );
    },
    affectedOperations: BLOCK_AFFECTED_OPERATIONS,
    describeAction: ({displayName}) => ({
      icon: ProfileRemove,
      title: t('moderation.block'),
      subject: displayName,
    }),
  }),

  unblockUser: defineAction({
    sendRequest: ({id}: UserSummary) => unblockUser({path: {id}}),
    updateCache({id}) {
      updateCachedItems(listBlockedUsersOptions().queryKey, users =>
        removeById(users, id),
      );
    },
    affectedOperations: BLOCK_AFFECTED_OPERATIONS,
    describeAction: ({displayName}) => ({
      icon: ProfileTick,
      title: t('moderation.unblock'),
      subject: displayName,
    }),
  }),
};
