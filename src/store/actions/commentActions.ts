import {t} from 'i18next';
import Message from 'iconsax-react-nativejs/dist/esm/Message';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import {
  deleteComment,
  saveComment,
  type Comment,
} from '../../services/api/generated';
import {
  insertCachedComment,
  removeCachedComment,
  updateCachedPost,
} from '../../services/feedCache';
import {defineAction} from './actionDefinition';

type CommentContent = Pick<Comment, 'id' | 'postId' | 'text'>;

export const commentActions = {
  saveComment: defineAction({
    sendRequest: ({id, postId, text}: CommentContent) =>
      saveComment({path: {id: postId, commentId: id}, body: {text}}),
    updateCache({postId}, {comment, commentCount}) {
      insertCachedComment(comment);
      updateCachedPost(postId, {commentCount});
    },
    affectedOperations: ['listComments', 'getPost'],
    describeAction: ({text}) => ({
      icon: Message,
      title: t('comments.send'),
      subject: t('feed.quotation', {text}),
    }),
    getEditPath: (actionId, {postId}) => `posts/${postId}?actionId=${actionId}`,
  }),

  deleteComment: defineAction({
    sendRequest: ({id, postId}: CommentContent) =>
      deleteComment({path: {id: postId, commentId: id}}),
    updateCache({id, postId}, {commentCount}) {
      removeCachedComment(postId, id);
      updateCachedPost(postId, {commentCount});
    },
    affectedOperations: ['listComments', 'getPost'],
    describeAction: ({text}) => ({
      icon: Trash,
      title: t('comments.delete'),
      subject: t('feed.quotation', {text}),
    }),
  }),
};
