import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {FeedPost} from '../../hooks/feed/feedPost';
import {AppText} from '../base/AppText';
import {Card} from '../base/Card';
import {Touchable} from '../base/Touchable';
import {Skeleton, SkeletonBlock} from '../feedback/Skeleton';
import {PhotoGrid} from './PhotoGrid';
import {PigeonTag} from './PigeonTag';
import {PostActionRow} from './PostActionRow';
import {PostHeader} from './PostHeader';
import {QueuedPostStatus} from './QueuedPostStatus';

const PREVIEW_LINE_COUNT = 6;
/** Extends one line of text to a 44-point target. */
const TEXT_HIT_SLOP = {top: 4, bottom: 10};

function PostAttachments({post}: {post: FeedPost}): ReactNode {
  const navigation = useNavigation();
  const {queuedAction, photoUrls, pigeon} = post;
  const photos = queuedAction?.photos ?? photoUrls;
  if (photos.length === 0 && !pigeon) {
    return null;
  }

  function openViewer(initialIndex: number): void {
    navigation.navigate('PhotoViewer', {photos: photoUrls, initialIndex});
  }

  return (
    <View className="mt-2.5 overflow-hidden rounded-medium">
      {photos.length > 0 && (
        <PhotoGrid
          photos={photos}
          onPressPhoto={queuedAction ? undefined : openViewer}
        />
      )}
      {pigeon && <PigeonTag pigeon={pigeon} />}
    </View>
  );
}

interface PostLayoutProps {
  post: FeedPost;
  textElement: ReactNode;
  onPressComments: () => void;
}

function PostLayout({
  post,
  textElement,
  onPressComments,
}: PostLayoutProps): ReactNode {
  return (
    <Card role="article" className="px-4 pb-1 pt-3.5">
      <PostHeader post={post} />
      {post.text !== '' && textElement}
      <PostAttachments post={post} />
      {post.queuedAction ? (
        <QueuedPostStatus actionId={post.queuedAction.id} />
      ) : (
        <PostActionRow post={post} onPressComments={onPressComments} />
      )}
    </Card>
  );
}

/** A post in a list. Its text is shortened and opens Post Detail. */
export function PostCard({post}: {post: FeedPost}): ReactNode {
  const navigation = useNavigation();

  function openDetail(): void {
    navigation.navigate('PostDetail', {postId: post.id});
  }

  return (
    <PostLayout
      post={post}
      onPressComments={openDetail}
      textElement={
        <Touchable
          role="link"
          disabled={post.queuedAction !== undefined}
          onPress={openDetail}
          hitSlop={TEXT_HIT_SLOP}
          className="pt-2">
          <AppText numberOfLines={PREVIEW_LINE_COUNT}>{post.text}</AppText>
        </Touchable>
      }
    />
  );
}

/** A post with its whole text, which can be selected and copied. */
export function FullPostCard({
  post,
  onPressComments,
}: Omit<PostLayoutProps, 'textElement'>): ReactNode {
  return (
    <PostLayout
      post={post}
      onPressComments={onPressComments}
      textElement={
        <AppText selectable className="pt-2">
          {post.text}
        </AppText>
      }
    />
  );
}

export function PostCardSkeleton({count = 3}: {count?: number}): ReactNode {
  return (
    <Skeleton count={count}>
      <Card className="gap-3 p-4">
        <View className="flex-row items-center gap-2.5">
          <SkeletonBlock className="h-11 w-11 rounded-full" />
          <View className="flex-1 gap-2">
            <SkeletonBlock className="h-4 w-2/5 rounded-full" />
            <SkeletonBlock className="h-3 w-1/4 rounded-full" />
          </View>
        </View>
        <SkeletonBlock className="h-3.5 w-4/5 rounded-full" />
        <SkeletonBlock className="h-32 rounded-medium" />
        <SkeletonBlock className="h-4 w-1/3 rounded-full" />
      </Card>
    </Skeleton>
  );
}
