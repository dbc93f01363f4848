import EyeSlash from 'iconsax-react-nativejs/dist/esm/EyeSlash';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {PostCardSkeleton} from '../../components/feed/PostCard';
import {EmptyState} from '../../components/feedback/EmptyState';
import {QueryFallback} from '../../components/feedback/QueryFallback';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {StackHeader} from '../../components/layout/StackHeader';
import {usePost} from '../../hooks/feed/usePost';
import type {ScreenProps} from '../screenProps';
import {PostThread} from './components/PostThread';

export function PostDetailScreen({
  route,
}: ScreenProps<'PostDetail'>): ReactNode {
  const {t} = useTranslation();
  const {postId, actionId} = route.params;
  const {post, isHidden, query} = usePost(postId);
  return (
    <Screen header={<StackHeader title={t('feed.postTitle')} />}>
      {post ? (
        <PostThread
          post={post}
          failedActionId={actionId}
          refetchPost={query.refetch}
        />
      ) : (
        <ScrollContent>
          {isHidden ? (
            <EmptyState
              icon={EyeSlash}
              title={t('feed.hiddenTitle')}
              message={t('feed.hiddenMessage')}
            />
          ) : (
            <QueryFallback
              query={query}
              skeleton={<PostCardSkeleton count={1} />}
            />
          )}
        </ScrollContent>
      )}
    </Screen>
  );
}
