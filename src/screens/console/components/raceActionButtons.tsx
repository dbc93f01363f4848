import {useNavigation} from '@react-navigation/native';
import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import Send2 from 'iconsax-react-nativejs/dist/esm/Send2';
import {t} from 'i18next';
import type {ReactNode} from 'react';
import {Button} from '../../../components/buttons/Button';
import {
  useDeleteRace,
  useSetRaceStatus,
} from '../../../hooks/console/useRaceMutations';
import {useIsOnline} from '../../../hooks/device/useIsOnline';
import {getPlatform} from '../../../platform/appPlatform';
import type {Race} from '../../../services/api/generated';
import {showErrorToast, showToast} from '../../../services/toast';
import {requestConfirmation} from '../../../store/confirmationStore';

const TRANSITIONS = {
  publish: {status: 'upcoming', icon: Send2, isDestructive: false},
  finish: {status: 'finished', icon: Flag, isDestructive: false},
  cancel: {status: 'cancelled', icon: undefined, isDestructive: true},
} as const;

interface TransitionButtonProps {
  race: Race;
  transition: keyof typeof TRANSITIONS;
}

function describeTransition({race, transition}: TransitionButtonProps): string {
  const isReleasePast =
    Date.parse(race.releaseAt) <= getPlatform().clock.getTimeMs();
  return transition === 'publish' && isReleasePast
    ? t('console.publish.pastMessage')
    : t(`console.${transition}.message`);
}

export function TransitionButton({
  race,
  transition,
}: TransitionButtonProps): ReactNode {
  const isOnline = useIsOnline();
  const {mutateAsync, isPending} = useSetRaceStatus();
  const {status, icon, isDestructive} = TRANSITIONS[transition];

  async function changeStatus(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`console.${transition}.title`),
      message: describeTransition({race, transition}),
      confirmLabel: t(`console.${transition}.confirm`),
      cancelLabel: t(`console.${transition}.decline`),
      isDestructive,
    });
    if (isConfirmed) {
      await mutateAsync({path: {id: race.id}, body: {status}});
      showToast({message: t(`console.${transition}.done`)});
    }
  }

  return (
    <Button
      label={t(`console.${transition}.label`)}
      icon={icon}
      variant={isDestructive ? 'dangerOutline' : 'action'}
      isDisabled={!isOnline}
      isLoading={isPending}
      size="medium"
      className="shrink grow"
      onPress={() => void changeStatus().catch(showErrorToast)}
    />
  );
}

export function DeleteDraftButton({race}: {race: Race}): ReactNode {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const {mutate, isPending} = useDeleteRace();

  function handleDeleted(): void {
    showToast({message: t('console.delete.done')});
    navigation.goBack();
  }

  async function deleteDraft(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('console.delete.title'),
      message: t('console.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      mutate({path: {id: race.id}}, {onSuccess: handleDeleted});
    }
  }

  return (
    <Button
      label={t('console.delete.label')}
      variant="dangerOutline"
      isDisabled={!isOnline}
      isLoading={isPending}
      size="medium"
      className="shrink grow"
      onPress={() => void deleteDraft()}
    />
  );
}
