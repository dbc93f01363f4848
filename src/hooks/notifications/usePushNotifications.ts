import {useLinkTo} from '@react-navigation/native';
import {t} from 'i18next';
import {useEffect, useEffectEvent} from 'react';
import {getPlatform} from '../../platform/appPlatform';
import type {PushMessage} from '../../platform/push';
import {showToast} from '../../services/toast';
import {useUserId} from '../account/useUserId';
import {useIsNavigationReady} from './useIsNavigationReady';
import {useNotificationRefetch} from './useNotificationRefetch';

/** Shows each push message, and opens the screen of any local notification that is pressed. */
export function usePushNotifications(): void {
  const userId = useUserId();
  const linkTo = useLinkTo();
  const isNavigationReady = useIsNavigationReady();
  useNotificationRefetch();

  const handlePress = useEffectEvent((linkPath: string) =>
    linkTo(`/${linkPath}`),
  );
  const showMessage = useEffectEvent(({title, body, linkPath}: PushMessage) => {
    const {appState, push, crashReporter} = getPlatform();
    if (appState.isForeground()) {
      const [firstLine = ''] = body.split('\n');
      showToast({
        message: `${title}\n${firstLine}`,
        tone: 'notification',
        action: {label: t('inbox.open'), onPress: () => linkTo(`/${linkPath}`)},
      });
    } else {
      push
        .showLocal(title, body, linkPath)
        .catch((error: unknown) => crashReporter.reportError(error));
    }
  });

  // Each account gets a subscription of its own, so a late response cannot reach the next user.
  useEffect(
    () => getPlatform().push.onMessage(message => showMessage(message)),
    [userId],
  );
  // The press that launched the app is reported at the subscription, when the navigator must exist.
  useEffect(
    () =>
      isNavigationReady
        ? getPlatform().notifications.subscribeToPresses(linkPath =>
            handlePress(linkPath),
          )
        : undefined,
    [isNavigationReady],
  );
}
