import {zodResolver} from '@hookform/resolvers/zod';
import Home2 from 'iconsax-react-nativejs/dist/esm/Home2';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import {useState, type ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {Button} from '../../../components/buttons/Button';
import {Banner} from '../../../components/feedback/Banner';
import {ScreenFooter} from '../../../components/layout/ScreenFooter';
import {ScrollContent} from '../../../components/layout/ScrollContent';
import {useChooseLoft} from '../../../hooks/account/useChooseLoft';
import {useProfile} from '../../../hooks/account/useProfile';
import {useDispatchAction} from '../../../hooks/actionQueue/useDispatchAction';
import {useDiscardGuard} from '../../../hooks/forms/useDiscardGuard';
import {useSubmitAction} from '../../../hooks/forms/useSubmitAction';
import {getTrainingLine} from '../../../hooks/trainingReleases/useTrainingReleases';
import {getPlatform} from '../../../platform/appPlatform';
import {formatDayAndTime} from '../../../services/timeFormat';
import type {TrainingReleasePayload} from '../../../store/actions/trainingReleaseActions';
import {requestConfirmation} from '../../../store/confirmationStore';
import {
  convertToFormValues,
  convertToPayload,
  trainingReleaseFormSchema,
} from '../trainingReleaseForm';
import {FlightPreviewCard} from './FlightPreviewCard';
import {TrainingReleaseFields} from './TrainingReleaseFields';

interface TrainingReleaseFormProps {
  /** Undefined for a new release. */
  release: TrainingReleasePayload | undefined;
  failedActionId: string | undefined;
}

export function TrainingReleaseForm({
  release,
  failedActionId,
}: TrainingReleaseFormProps): ReactNode {
  const {t} = useTranslation();
  const [id] = useState(() => release?.id ?? createUuid());
  const [defaultValues] = useState(() =>
    convertToFormValues(release, getPlatform().clock.getTimeMs()),
  );
  const form = useForm({
    resolver: zodResolver(trainingReleaseFormSchema),
    defaultValues,
  });
  const {control, formState} = form;
  const closeForm = useDiscardGuard(formState.isDirty);
  const submitAction = useSubmitAction(form, failedActionId);
  const dispatchAction = useDispatchAction();
  const chooseLoft = useChooseLoft();
  const profileLoft = useProfile()?.loft;
  // A release keeps the loft position of its day.
  const loft = release ? getTrainingLine(release).end : profileLoft;

  const saveRelease = form.handleSubmit(async values => {
    const chosenLoft = loft ?? (await chooseLoft());
    if (
      chosenLoft &&
      (await submitAction({
        type: 'saveTrainingRelease',
        payload: convertToPayload(id, chosenLoft, values),
      }))
    ) {
      closeForm();
    }
  });

  async function deleteRelease({
    releasedAt,
  }: TrainingReleasePayload): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('trainingReleases.deleteTitle'),
      message: formatDayAndTime(releasedAt),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatchAction({
        type: 'deleteTrainingRelease',
        payload: {id, releasedAt},
      });
      closeForm();
    }
  }

  return (
    <>
      <ScrollContent>
        {loft ? (
          <FlightPreviewCard control={control} loft={loft} />
        ) : (
          <Banner
            icon={Home2}
            message={t('errors.loftRequired')}
            link={{
              label: t('trainingReleases.setLoft'),
              onPress: () => void chooseLoft(),
            }}
          />
        )}
        <TrainingReleaseFields control={control} />
        {release && !failedActionId && (
          <Button
            label={t('trainingReleases.delete')}
            icon={Trash}
            variant="dangerOutline"
            size="medium"
            onPress={() => void deleteRelease(release)}
          />
        )}
      </ScrollContent>
      <ScreenFooter>
        <Banner tone="danger" message={formState.errors.root?.message} />
        <Button
          label={t('trainingReleases.save')}
          isLoading={formState.isSubmitting}
          onPress={() => void saveRelease()}
        />
      </ScreenFooter>
    </>
  );
}
