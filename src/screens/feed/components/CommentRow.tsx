import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {Badge} from '../../../components/base/Badge';
import {CardSegment} from '../../../components/base/Card';
import {Divider} from '../../../components/base/Divider';
import {Touchable} from '../../../components/base/Touchable';
import {ContentMenu} from '../../../components/feed/ContentMenu';
import {QueuedLabel} from '../../../components/feedback/QueuedLabel';
import {Avatar} from '../../../components/media/Avatar';
import {useDispatchAction} from '../../../hooks/actionQueue/useDispatchAction';
import {useCurrentTimeMs} from '../../../hooks/device/useCurrentTimeMs';
import type {FeedComment} from '../../../hooks/feed/useComments';
import {useCanDelete} from '../../../hooks/moderation/useCanDelete';
import {formatAge} from '../../../services/timeFormat';
import {requestConfirmation} from '../../../store/confirmationStore';

interface CommentProps {
  comment: FeedComment;
  postAuthorId: string;
}

function CommentMenu({comment, postAuthorId}: CommentProps): ReactNode {
  const {t} = useTranslation();
  const dispatchAction = useDispatchAction();
  const {id, postId, text, author} = comment;
  const canDelete = useCanDelete(author.id, postAuthorId);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('comments.deleteTitle'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatchAction({type: 'deleteComment', payload: {id, postId, text}});
    }
  }

  return (
    <ContentMenu
      target={{
        targetType: 'comment',
        targetId: id,
        authorName: author.displayName,
      }}
      author={author}
      deleteAction={
        canDelete
          ? {label: t('comments.delete'), onPress: confirmDeletion}
          : undefined
      }
    />
  );
}

function CommentAuthor({comment, postAuthorId}: CommentProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const nowMs = useCurrentTimeMs();
  const {author} = comment;
  return (
    <Touchable
      role="link"
      onPress={() => navigation.navigate('UserProfile', {userId: author.id})}
      className="min-h-11 flex-1 flex-row items-center gap-2.5">
      <Avatar name={author.displayName} photo={author.avatarUrl} size={38} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <AppText
            variant="bodyStrong"
            numberOfLines={1}
            className="max-w-full">
            {author.displayName}
          </AppText>
          {author.id === postAuthorId && (
            <Badge label={t('comments.author')} tone="positive" />
          )}
        </View>
        {comment.isQueued ? (
          <QueuedLabel />
        ) : (
          <AppText variant="labelSmall" color="textSecondary">
            {formatAge(comment.createdAt, nowMs)}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

export function CommentRow({
  isFirst,
  isLast,
  ...commentProps
}: CommentProps & {isFirst: boolean; isLast: boolean}): ReactNode {
  const {id, text, isQueued} = commentProps.comment;
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      {!isFirst && <Divider className="ml-16 mr-4" />}
      <View className="flex-row items-center pl-4 pr-1.5 pt-2.5">
        <CommentAuthor {...commentProps} />
        {!isQueued && <CommentMenu key={id} {...commentProps} />}
      </View>
      <AppText selectable className="pb-3 pl-16 pr-4">
        {text}
      </AppText>
    </CardSegment>
  );
}
