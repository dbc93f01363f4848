import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useRequireSignIn} from '../../hooks/account/useRequireSignIn';
import {EmptyState} from '../feedback/EmptyState';
import {ScrollContent} from '../layout/ScrollContent';

interface SignInInvitationProps {
  title: string;
  message: string;
}

export function SignInInvitation(props: SignInInvitationProps): ReactNode {
  const {t} = useTranslation();
  const requireSignIn = useRequireSignIn();
  return (
    <ScrollContent>
      <EmptyState
        {...props}
        action={{label: t('signIn.title'), onPress: () => void requireSignIn()}}
      />
    </ScrollContent>
  );
}
