import Logout from 'iconsax-react-nativejs/dist/esm/Logout';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/buttons/Button';
import {useQueuedActions} from '../../../hooks/actionQueue/useQueuedActions';
import {requestConfirmation} from '../../../store/confirmationStore';
import {signOut} from '../../../store/sessionStore';

export function SignOutButton(): ReactNode {
  const {t} = useTranslation();
  const hasQueuedActions = useQueuedActions().length > 0;

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('me.signOutTitle'),
      message: t(
        hasQueuedActions ? 'me.signOutQueuedMessage' : 'me.signOutMessage',
      ),
      confirmLabel: t('me.signOut'),
    });
    if (isConfirmed) {
      await signOut();
    }
  }

  return (
    <Button
      label={t('me.signOut')}
      icon={Logout}
      variant="outline"
      className="mt-1.5"
      onPress={() => void confirmSignOut()}
    />
  );
}
