import {useNavigation} from '@react-navigation/native';
import Buildings from 'iconsax-react-nativejs/dist/esm/Buildings';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {PostCard, PostCardSkeleton} from '../../../components/feed/PostCard';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {CardSeparator, QueryList} from '../../../components/layout/QueryList';
import {useOpenCompose} from '../../../hooks/feed/useOpenCompose';
import {usePosts} from '../../../hooks/feed/usePosts';

export const FEED_NAMES = ['all', 'following'] as const;

export type FeedName = (typeof FEED_NAMES)[number];

export function FeedList({feed}: {feed: FeedName}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openCompose = useOpenCompose();
  const {posts, query} = usePosts({feed});
  const emptyActions = {
    all: {label: t('feed.writePost'), icon: Edit2, onPress: openCompose},
    following: {
      label: t('feed.findOrganizers'),
      icon: Buildings,
      onPress: () => navigation.navigate('OrganizerDirectory'),
    },
  };
  return (
    <QueryList
      query={query}
      items={posts}
      keyExtractor={post => post.id}
      renderItem={({item}) => <PostCard post={item} />}
      ItemSeparatorComponent={CardSeparator}
      skeleton={<PostCardSkeleton />}
      emptyState={
        <EmptyState
          title={t(`feed.emptyTitle.${feed}`)}
          message={t(`feed.emptyMessage.${feed}`)}
          action={emptyActions[feed]}
        />
      }
    />
  );
}
