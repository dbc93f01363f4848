import {useNavigation, useRoute} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatchAction} from '../../hooks/actionQueue/useDispatchAction';
import {getPublisherName} from '../../hooks/feed/feedPost';
import {useCanDelete} from '../../hooks/moderation/useCanDelete';
import type {Post} from '../../services/api/generated';
import {requestConfirmation} from '../../store/confirmationStore';
import {ContentMenu} from './ContentMenu';

export function PostMenu({post}: {post: Post}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const dispatchAction = useDispatchAction();
  const canDelete = useCanDelete(post.authorUserId);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('feed.deleteTitle'),
      message: t('feed.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    dispatchAction({
      type: 'deletePost',
      payload: {postId: post.id, text: post.text},
    });
    if (route.name === 'PostDetail') {
      navigation.goBack();
    }
  }

  return (
    <ContentMenu
      target={{
        targetType: 'post',
        targetId: post.id,
        authorName: getPublisherName(post),
      }}
      author={post.author}
      canBlock={post.organizerId === null}
      deleteAction={
        canDelete
          ? {label: t('feed.deletePost'), onPress: confirmDeletion}
          : undefined
      }
    />
  );
}
