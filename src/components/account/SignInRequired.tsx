import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useRequireSignIn} from '../../hooks/account/useRequireSignIn';
import {useIsSignedIn} from '../../hooks/account/useUserId';
import {EmptyState} from '../feedback/EmptyState';
import {Screen} from '../layout/Screen';
import {ScrollContent} from '../layout/ScrollContent';
import {StackHeader} from '../layout/StackHeader';

/** Shows a visitor an invitation to sign in instead of the screen in `children`. */
export function SignInRequired({children}: {children: ReactNode}): ReactNode {
  const {t} = useTranslation();
  const requireSignIn = useRequireSignIn();
  if (useIsSignedIn()) {
    return children;
  }
  return (
    <Screen header={<StackHeader />}>
      <ScrollContent>
        <EmptyState
          title={t('signIn.requiredTitle')}
          message={t('signIn.invitation')}
          action={{
            label: t('signIn.title'),
            onPress: () => void requireSignIn(),
          }}
        />
      </ScrollContent>
    </Screen>
  );
}
