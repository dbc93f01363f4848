import UserTick from 'iconsax-react-nativejs/dist/esm/UserTick';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/base/AppText';
import {Card} from '../../../components/base/Card';
import {Button} from '../../../components/buttons/Button';
import {IconCircle} from '../../../components/icons/IconCircle';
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
    <Card className="flex-row items-center gap-2.5 px-3.5 py-2.5">
      <IconCircle icon={UserTick} tone="positive" size={44} />
      <AppText variant="bodyMedium" className="flex-1">
        {t('consoleResults.claimedByFancier')}
      </AppText>
      <Button
        label={t('consoleResults.release')}
        variant="outline"
        size="small"
        isDisabled={isDisabled}
        isLoading={releaseMutation.isPending}
        onPress={() => void releaseClaim().catch(showErrorToast)}
      />
    </Card>
  );
}
