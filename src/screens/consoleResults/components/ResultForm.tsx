import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ArrivalDayField} from '../../../components/arrivals/ArrivalDayField';
import {ArrivalFields} from '../../../components/arrivals/ArrivalFields';
import {DistanceAndRankFields} from '../../../components/arrivals/DistanceAndRankFields';
import {ResultSummary} from '../../../components/arrivals/ResultSummary';
import {AppText} from '../../../components/base/AppText';
import {Card} from '../../../components/base/Card';
import {Button} from '../../../components/buttons/Button';
import {ScrollContent} from '../../../components/layout/ScrollContent';
import {OnlineFormFooter} from '../../../components/organizers/OnlineFormFooter';
import {
  convertToResultInput,
  setArrivalError,
  useStoredArrivalForm,
} from '../../../hooks/arrivals/arrivalForm';
import {
  useDeleteResult,
  useUpdateResult,
} from '../../../hooks/arrivals/useResultMutations';
import {useIsOnline} from '../../../hooks/device/useIsOnline';
import {useDiscardGuard} from '../../../hooks/forms/useDiscardGuard';
import type {ManagedResult, Race} from '../../../services/api/generated';
import {showErrorToast, showToast} from '../../../services/toast';
import {requestConfirmation} from '../../../store/confirmationStore';
import {ClaimCard} from './ClaimCard';

export function ResultForm({
  race,
  result,
}: {
  race: Race;
  result: ManagedResult;
}): ReactNode {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const form = useStoredArrivalForm(race, result);
  const closeForm = useDiscardGuard(form.formState.isDirty);
  const updateMutation = useUpdateResult();
  const deleteMutation = useDeleteResult();
  const path = {id: result.id};

  function closeWithToast(message: string): void {
    showToast({message});
    closeForm();
  }

  const saveResult = form.handleSubmit(values =>
    updateMutation.mutate(
      {path, body: convertToResultInput(values, race)},
      {
        onSuccess: () => closeWithToast(t('consoleResults.saved')),
        onError: error => setArrivalError(form, error),
      },
    ),
  );

  async function deleteResult(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('consoleResults.deleteTitle'),
      message: t('consoleResults.deleteMessage', {
        ringNumber: result.ringNumber,
      }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteMutation.mutate(
        {path},
        {
          onSuccess: () => closeWithToast(t('consoleResults.deleted')),
          onError: showErrorToast,
        },
      );
    }
  }

  return (
    <>
      <ScrollContent>
        <Card className="py-1 pl-2.5 pr-4">
          <ResultSummary
            race={race}
            ringNumber={result.ringNumber}
            ownerName={result.ownerName}
            result={result}
            isProvisional={result.isProvisional}
          />
        </Card>
        {result.isClaimed && (
          <ClaimCard resultId={result.id} isDisabled={!isOnline} />
        )}
        <Card className="gap-2.5 p-4">
          <ArrivalFields
            form={form}
            race={race}
            onSubmit={() => void saveResult()}
          />
          <ArrivalDayField form={form} race={race} />
          <DistanceAndRankFields form={form} />
          {result.isSpeedPublished && (
            <AppText variant="labelSmall" color="textSecondary">
              {t('consoleResults.publishedSpeedHint')}
            </AppText>
          )}
        </Card>
        <Button
          label={t('consoleResults.delete')}
          icon={Trash}
          variant="dangerOutline"
          size="medium"
          isDisabled={!isOnline}
          isLoading={deleteMutation.isPending}
          onPress={() => void deleteResult()}
        />
      </ScrollContent>
      <OnlineFormFooter
        submitLabel={t('consoleResults.save')}
        errors={form.formState.errors}
        isSubmitting={updateMutation.isPending}
        onSubmit={() => void saveResult()}
      />
    </>
  );
}
