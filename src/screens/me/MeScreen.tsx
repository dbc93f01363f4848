import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {TabHeader} from '../../components/layout/TabHeader';
import {useProfile} from '../../hooks/account/useProfile';
import {
  invalidateOperations,
  type OperationId,
} from '../../services/queryClient';
import {CommunityLinks} from './components/CommunityLinks';
import {ProfileCard} from './components/ProfileCard';
import {RecordTiles} from './components/RecordTiles';
import {SettingsGroup} from './components/SettingsGroup';
import {SignOutButton} from './components/SignOutButton';
import {VisitorCard} from './components/VisitorCard';

const REFRESHED_OPERATIONS: OperationId[] = [
  'getMe',
  'listMyPigeons',
  'listMyTrainingReleases',
  'listMyLines',
];

export function MeScreen(): ReactNode {
  const {t} = useTranslation();
  const profile = useProfile();
  return (
    <Screen header={<TabHeader title={t('tabs.Me')} />}>
      <ScrollContent
        onRefresh={() => invalidateOperations(REFRESHED_OPERATIONS)}>
        {profile ? <ProfileCard profile={profile} /> : <VisitorCard />}
        {profile && <RecordTiles />}
        <SettingsGroup />
        <CommunityLinks />
        {profile && <SignOutButton />}
      </ScrollContent>
    </Screen>
  );
}
