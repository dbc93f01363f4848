import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ContentMenu} from '../../components/feed/ContentMenu';
import {PostCardSkeleton} from '../../components/feed/PostCard';
import {QueryFallback} from '../../components/feedback/QueryFallback';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {StackHeader} from '../../components/layout/StackHeader';
import {useUserId} from '../../hooks/account/useUserId';
import {useUserProfile} from '../../hooks/feed/useUserProfile';
import {useBlockedUsers} from '../../hooks/moderation/useBlockedUsers';
import {isNotFoundError} from '../../services/api/problem';
import type {ScreenProps} from '../screenProps';
import {ProfilePosts} from './components/ProfilePosts';

export function UserProfileScreen({
  route,
}: ScreenProps<'UserProfile'>): ReactNode {
  const {t} = useTranslation();
  const {userId} = route.params;
  const query = useUserProfile(userId);
  const isOwnProfile = useUserId() === userId;
  const isBlocked = useBlockedUsers().blockedUserIds.has(userId);
  // The cache can still hold the profile of a deleted account.
  const profile = isNotFoundError(query.error) ? undefined : query.data;
  const menu = profile && !isOwnProfile && (
    <View className="h-11 w-11 items-center justify-center rounded-full border border-borderControl">
      <ContentMenu
        target={{
          targetType: 'user',
          targetId: userId,
          authorName: profile.displayName,
        }}
        author={profile}
        canBlock={!isBlocked}
      />
    </View>
  );
  return (
    <Screen
      header={
        <StackHeader
          title={t(isOwnProfile ? 'me.myPosts' : 'profile.title')}
          action={menu}
        />
      }>
      {profile ? (
        <ProfilePosts
          profile={profile}
          isOwnProfile={isOwnProfile}
          isBlocked={isBlocked}
          refetchProfile={query.refetch}
        />
      ) : (
        <ScrollContent>
          <QueryFallback query={query} skeleton={<PostCardSkeleton />} />
        </ScrollContent>
      )}
    </Screen>
  );
}
