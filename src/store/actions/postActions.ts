import {t} from 'i18next';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import Heart from 'iconsax-react-nativejs/dist/esm/Heart';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import {
  deletePost,
  likePost,
  savePost,
  unlikePost,
  type Post,
} from '../../services/api/generated';
import {
  insertCachedPost,
  removeCachedPost,
  updateCachedPost,
} from '../../services/feedCache';
import {defineAction} from './actionDefinition';

type PostContent = Pick<Post, 'id' | 'text' | 'pigeon' | 'organizer'>;

interface PostDeletion {
  postId: string;
  text: string;
}

interface LikeChange {
  postId: string;
  isLiked: boolean;
  publisherName: string;
}

function describePost(text: string): string {
  return text ? t('feed.quotation', {text}) : t('feed.photoPost');
}

export const postActions = {
  savePost: defineAction({
    sendRequest: (
      {id, text, pigeon, organizer}: PostContent,
      photoUrls: string[],
    ) =>
      savePost({
        path: {id},
        body: {
          text,
          photoUrls,
          pigeonId: pigeon?.id,
          organizerId: organizer?.id,
        },
      }),
    updateCache: (_content, post) => insertCachedPost(post),
    affectedOperations: ['listPosts', 'getUserProfile'],
    describeAction: ({text}) => ({
      icon: Edit2,
      title: t('compose.publish'),
      subject: describePost(text),
    }),
    getEditPath: actionId => `compose?actionId=${actionId}`,
  }),

  deletePost: defineAction({
    sendRequest: ({postId}: PostDeletion) => deletePost({path: {id: postId}}),
    updateCache: ({postId}) => removeCachedPost(postId),
    affectedOperations: ['listPosts', 'getUserProfile'],
    describeAction: ({text}) => ({
      icon: Trash,
      title: t('feed.deletePost'),
      subject: describePost(text),
    }),
  }),

  setLike: defineAction({
    sendRequest: ({postId, isLiked}: LikeChange) =>
      isLiked
        ? likePost({path: {id: postId}})
        : unlikePost({path: {id: postId}}),
    updateCache: ({postId}, post) => updateCachedPost(postId, post),
    affectedOperations: ['getPost', 'getUserProfile'],
    describeAction: ({isLiked, publisherName}) => ({
      icon: Heart,
      title: t(isLiked ? 'feed.likePost' : 'feed.unlikePost'),
      subject: publisherName,
    }),
  }),
};
