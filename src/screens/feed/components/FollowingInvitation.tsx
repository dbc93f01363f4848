import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {ScrollContent} from '../../../components/layout/ScrollContent';
import {useRequireSignIn} from '../../../hooks/account/useRequireSignIn';

/** The Following tab of a visitor. */
export function FollowingInvitation(): ReactNode {
  const {t} = useTranslation();
  const requireSignIn = useRequireSignIn();
  return (
    <ScrollContent>
      <EmptyState
        title={t('feed.visitorTitle')}
        message={t('feed.visitorMessage')}
        action={{label: t('signIn.title'), onPress: () => void requireSignIn()}}
      />
    </ScrollContent>
  );
}
