import {useTranslation} from 'react-i18next';
import type {ReportReason, UserSummary} from '../../services/api/generated';
import {showToast} from '../../services/toast';
import type {ReportTarget} from '../../store/actions/moderationActions';
import {requestConfirmation} from '../../store/confirmationStore';
import {useRequireSignIn} from '../account/useRequireSignIn';
import {useDispatchAction} from '../actionQueue/useDispatchAction';

interface Moderation {
  sendReport: (target: ReportTarget, reason: ReportReason) => Promise<void>;
  confirmBlock: (user: UserSummary) => Promise<void>;
  unblockUser: (user: UserSummary) => void;
}

export function useModeration(): Moderation {
  const {t} = useTranslation();
  const requireSignIn = useRequireSignIn();
  const dispatchAction = useDispatchAction();
  return {
    async sendReport(target, reason) {
      if (await requireSignIn()) {
        dispatchAction({type: 'saveReport', payload: {...target, reason}});
        showToast({message: t('moderation.reported')});
      }
    },
    async confirmBlock(user) {
      const isConfirmed = await requestConfirmation({
        title: t('moderation.blockTitle', {name: user.displayName}),
        message: t('moderation.blockMessage'),
        confirmLabel: t('moderation.block'),
        isDestructive: true,
      });
      if (isConfirmed) {
        dispatchAction({type: 'blockUser', payload: user});
      }
    },
    unblockUser: user => dispatchAction({type: 'unblockUser', payload: user}),
  };
}
