import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import Messages2 from 'iconsax-react-nativejs/dist/esm/Messages2';
import ProfileRemove from 'iconsax-react-nativejs/dist/esm/ProfileRemove';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {PostCard, PostCardSkeleton} from '../../../components/feed/PostCard';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {CardSeparator, QueryList} from '../../../components/layout/QueryList';
import {useOpenCompose} from '../../../hooks/feed/useOpenCompose';
import {usePosts} from '../../../hooks/feed/usePosts';
import {ProfileSummary, type ProfileProps} from './ProfileSummary';

function EmptyPosts({isOwnProfile, isBlocked}: ProfileProps): ReactNode {
  const {t} = useTranslation();
  const openCompose = useOpenCompose();
  if (isBlocked) {
    return (
      <EmptyState
        icon={ProfileRemove}
        tone="neutral"
        title={t('profile.blockedTitle')}
        message={t('profile.blockedMessage')}
      />
    );
  }
  return (
    <EmptyState
      icon={Messages2}
      title={t('feed.emptyTitle.all')}
      message={t(
        isOwnProfile ? 'feed.emptyMessage.all' : 'profile.emptyMessage',
      )}
      action={
        isOwnProfile
          ? {label: t('feed.writePost'), icon: Edit2, onPress: openCompose}
          : undefined
      }
    />
  );
}

export function ProfilePosts({
  refetchProfile,
  ...profileProps
}: ProfileProps & {refetchProfile: () => Promise<unknown>}): ReactNode {
  const {posts, query} = usePosts({authorUserId: profileProps.profile.id});
  return (
    <QueryList
      query={query}
      items={posts}
      keyExtractor={post => post.id}
      renderItem={({item}) => <PostCard post={item} />}
      onRefresh={() => Promise.all([refetchProfile(), query.refetch()])}
      ListHeaderComponent={<ProfileSummary {...profileProps} />}
      ItemSeparatorComponent={CardSeparator}
      skeleton={<PostCardSkeleton count={2} />}
      emptyState={<EmptyPosts {...profileProps} />}
    />
  );
}
