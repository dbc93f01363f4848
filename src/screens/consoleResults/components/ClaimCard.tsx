import UserTick from 'iconsax-react-nativejs/dist/esm/UserTick';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionCard} from '../../../components/organizers/ActionCard';
import {useReleaseFancierClaim} from '../../../hooks/arrivals/useResultMutations';
import {showErrorToast, showToast} from '../../../services/toast';
import {requestConfirmation} from '../../../store/confirmationStore';

export function ClaimCard({
  resultId,
  isDisabled,
}: {
  resultId: string;
  isDisabled: boolean;
}): ReactNode {
  const {t} = useTranslation();
  const releaseMutation = useReleaseFancierClaim();

  async function releaseClaim(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('consoleResults.releaseTitle'),
      message: t('consoleResults.releaseMessage'),
      confirmLabel: t('consoleResults.releaseClaim'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await releaseMutation.mutateAsync({path: {id: resultId}});
      showToast({message: t('consoleResults.released')});
    }
  }

  return (
    <ActionCard
      icon={UserTick}
      tone="positive"
      title={t('consoleResults.claimed')}
      description={t('consoleResults.claimHint')}
      action={{
        label: t('consoleResults.release'),
        isDisabled,
        isLoading: releaseMutation.isPending,
        onPress: () => void releaseClaim().catch(showErrorToast),
      }}
    />
  );
}
