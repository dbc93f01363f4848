import type {FlashListRef} from '@shopify/flash-list';
import Message from 'iconsax-react-nativejs/dist/esm/Message';
import {useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type TextInput} from 'react-native';
import {Button} from '../../../components/buttons/Button';
import {FullPostCard} from '../../../components/feed/PostCard';
import {CompactState} from '../../../components/feedback/EmptyState';
import {RowSkeleton} from '../../../components/feedback/Skeleton';
import {QueryList} from '../../../components/layout/QueryList';
import {ScreenFooter} from '../../../components/layout/ScreenFooter';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import {useRequireSignIn} from '../../../hooks/account/useRequireSignIn';
import {useIsSignedIn} from '../../../hooks/account/useUserId';
import {useComments, type FeedComment} from '../../../hooks/feed/useComments';
import type {Post} from '../../../services/api/generated';
import {CommentForm} from './CommentForm';
import {CommentRow} from './CommentRow';

/** The part of the post that stays in view above a new comment. */
const VISIBLE_POST_HEIGHT = 160;

interface PostThreadProps {
  post: Post;
  failedActionId: string | undefined;
  refetchPost: () => Promise<unknown>;
}

/** A post above its comments and the comment form. */
export function PostThread({
  post,
  failedActionId,
  refetchPost,
}: PostThreadProps): ReactNode {
  const {t} = useTranslation();
  const isSignedIn = useIsSignedIn();
  const requireSignIn = useRequireSignIn();
  const {comments, query} = useComments(post.id);
  const listRef = useRef<FlashListRef<FeedComment>>(null);
  const inputRef = useRef<TextInput>(null);

  async function startComment(): Promise<void> {
    if (await requireSignIn()) {
      inputRef.current?.focus();
    }
  }

  function scrollToNewestComment(): void {
    listRef.current?.scrollToOffset({
      offset: Math.max(
        0,
        listRef.current.getFirstItemOffset() - VISIBLE_POST_HEIGHT,
      ),
      animated: true,
    });
  }

  return (
    <>
      <QueryList
        ref={listRef}
        query={query}
        items={comments}
        keyExtractor={comment => comment.id}
        keyboardDismissMode="on-drag"
        onRefresh={() => Promise.all([refetchPost(), query.refetch()])}
        ListHeaderComponent={
          <View className="gap-1.5">
            <FullPostCard
              post={post}
              onPressComments={() => void startComment()}
            />
            <SectionHeader title={t('comments.title')} />
          </View>
        }
        renderItem={({item, index}) => (
          <CommentRow
            comment={item}
            postAuthorId={post.authorUserId}
            isFirst={index === 0}
            isLast={index === comments.length - 1}
          />
        )}
        skeleton={<RowSkeleton count={2} />}
        emptyState={
          <CompactState
            icon={Message}
            title={t('comments.emptyTitle')}
            message={t('comments.emptyMessage')}
          />
        }
      />
      <ScreenFooter>
        {isSignedIn ? (
          <CommentForm
            key={post.id}
            postId={post.id}
            failedActionId={failedActionId}
            inputRef={inputRef}
            onQueued={scrollToNewestComment}
          />
        ) : (
          <Button
            label={t('comments.signIn')}
            onPress={() => void startComment()}
          />
        )}
      </ScreenFooter>
    </>
  );
}
