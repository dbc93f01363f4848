import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsSignedIn} from '../../hooks/account/useUserId';
import {Screen} from '../layout/Screen';
import {StackHeader} from '../layout/StackHeader';
import {SignInInvitation} from './SignInInvitation';

/** Shows a visitor an invitation to sign in instead of the screen in `children`. */
export function SignInRequired({children}: {children: ReactNode}): ReactNode {
  const {t} = useTranslation();
  if (useIsSignedIn()) {
    return children;
  }
  return (
    <Screen header={<StackHeader />}>
      <SignInInvitation
        title={t('signIn.requiredTitle')}
        message={t('signIn.invitation')}
      />
    </Screen>
  );
}
