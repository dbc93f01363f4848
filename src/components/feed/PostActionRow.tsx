import Export from 'iconsax-react-nativejs/dist/esm/Export';
import Heart from 'iconsax-react-nativejs/dist/esm/Heart';
import Message from 'iconsax-react-nativejs/dist/esm/Message';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import {useDispatchAction} from '../../hooks/actionQueue/useDispatchAction';
import {getPublisherName} from '../../hooks/feed/feedPost';
import type {Post} from '../../services/api/generated';
import {shareLink} from '../../services/sharing';
import {formatCount} from '../../utils/numberFormat';
import {AppText, COMPACT_FONT_SCALE} from '../base/AppText';
import {Touchable} from '../base/Touchable';
import {Icon} from '../icons/Icon';
import {PostMenu} from './PostMenu';

const LIKE_PEAK_SCALE = 1.3;
const LIKE_TIMING = {duration: 120};

interface CountButtonProps {
  label: string;
  count: number;
  onPress: () => void;
  /** The icon. */
  children: ReactNode;
}

function CountButton({
  label,
  count,
  onPress,
  children,
}: CountButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className="min-h-11 min-w-11 flex-row items-center gap-1.5 px-2.5">
      {children}
      <AppText variant="bodyMedium" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {formatCount(count)}
      </AppText>
    </Touchable>
  );
}

interface PostActionRowProps {
  post: Post;
  onPressComments: () => void;
}

export function PostActionRow({
  post,
  onPressComments,
}: PostActionRowProps): ReactNode {
  const {t} = useTranslation();
  const dispatchAction = useDispatchAction();
  const {id: postId, isLiked, likeCount, commentCount} = post;
  const publisherName = getPublisherName(post);
  const heartScale = useSharedValue(1);
  const heartStyle = useAnimatedStyle(() => ({
    transform: [{scale: heartScale.get()}],
  }));

  function toggleLike(): void {
    if (!isLiked) {
      heartScale.set(
        withSequence(
          withTiming(LIKE_PEAK_SCALE, LIKE_TIMING),
          withTiming(1, LIKE_TIMING),
        ),
      );
    }
    dispatchAction({
      type: 'setLike',
      payload: {postId, isLiked: !isLiked, publisherName},
    });
  }

  function sharePost(): void {
    const text = post.text || t('feed.photoPost');
    shareLink(
      t('feed.shareText', {name: publisherName, text}),
      `posts/${postId}`,
    );
  }

  return (
    <View className="-mx-2.5 flex-row items-center">
      <CountButton
        label={t(isLiked ? 'feed.unlikeButton' : 'feed.likeButton', {
          count: likeCount,
        })}
        count={likeCount}
        onPress={toggleLike}>
        <Animated.View style={heartStyle}>
          <Icon
            icon={Heart}
            variant={isLiked ? 'Bold' : 'Linear'}
            color={isLiked ? 'textDanger' : 'textSecondary'}
          />
        </Animated.View>
      </CountButton>
      <CountButton
        label={t('comments.count', {count: commentCount})}
        count={commentCount}
        onPress={onPressComments}>
        <Icon icon={Message} color="textSecondary" />
      </CountButton>
      <Touchable
        aria-label={t('common.share')}
        onPress={sharePost}
        className="ml-auto h-11 w-11 items-center justify-center">
        <Icon icon={Export} color="textSecondary" />
      </Touchable>
      {/* The key closes an open menu when the list recycles this row for another post. */}
      <PostMenu key={postId} post={post} />
    </View>
  );
}
