import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {removeAction} from '../../store/actionQueue/actionQueueStore';
import {useSendProgressStore} from '../../store/actionQueue/sendAction';
import {requestConfirmation} from '../../store/confirmationStore';
import {AppText} from '../base/AppText';
import {ProgressBar} from '../base/ProgressBar';
import {Button} from '../buttons/Button';
import {QueuedLabel} from '../feedback/QueuedLabel';

/** Replaces the action row of a post that is still in the action queue. */
export function QueuedPostStatus({actionId}: {actionId: string}): ReactNode {
  const {t} = useTranslation();
  const uploadFraction = useSendProgressStore(state =>
    state.actionId === actionId ? state.uploadFraction : undefined,
  );

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('feed.discardTitle'),
      message: t('feed.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await removeAction(actionId);
    }
  }

  if (uploadFraction !== undefined) {
    return (
      <View className="min-h-11 justify-center gap-1.5 py-2.5">
        <AppText variant="label" color="textAccent">
          {t('feed.publishingPercent', {
            percent: Math.round(uploadFraction * 100),
          })}
        </AppText>
        <ProgressBar fraction={uploadFraction} label={t('feed.publishing')} />
      </View>
    );
  }
  return (
    <View className="flex-row flex-wrap items-center justify-between">
      <QueuedLabel />
      <Button
        label={t('common.discard')}
        accessibilityLabel={t('feed.discardPost')}
        variant="plain"
        size="small"
        className="-mr-4"
        onPress={() => void confirmDiscard()}
      />
    </View>
  );
}
