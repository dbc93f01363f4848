import {zodResolver} from '@hookform/resolvers/zod';
import {StackActions, useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useRequiredProfile} from '../../hooks/account/useRequiredProfile';
import {useFailedAction} from '../../hooks/actionQueue/useQueuedActions';
import {usePostOrganizer} from '../../hooks/feed/usePostOrganizer';
import {setFormError} from '../../hooks/forms/formErrors';
import {useDiscardGuard} from '../../hooks/forms/useDiscardGuard';
import {useMyPigeons} from '../../hooks/pigeons/useMyPigeons';
import type {PostOrganizer} from '../../services/api/generated';
import {showErrorToast} from '../../services/toast';
import {queueContent} from '../../store/actionQueue/queueContent';
import {requestConfirmation} from '../../store/confirmationStore';
import {
  deletePostDraft,
  findPostDraft,
  savePostDraft,
  useHasPostDraft,
  type PostDraft,
} from '../../store/postDraftStore';
import {
  convertFailedPost,
  createInitialDraft,
  hasContent,
  postFormSchema,
  type ComposeParams,
} from './postForm';

interface PostForm {
  form: UseFormReturn<PostDraft>;
  /** The organizer in whose name the user can post. */
  organizer: PostOrganizer | null;
  /** False while the form edits a refused post, which leaves the saved draft untouched. */
  isDraft: boolean;
  hasSavedDraft: boolean;
  publishPost: () => Promise<void>;
  discardDraft: () => Promise<void>;
}

export function usePostForm(params: ComposeParams): PostForm {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const userId = useRequiredProfile().id;
  const organizer = usePostOrganizer();
  const {pigeons} = useMyPigeons();
  const failedAction = useFailedAction('savePost', params.actionId);
  const [isDraft] = useState(failedAction === undefined);
  const [defaultValues] = useState(() =>
    failedAction
      ? convertFailedPost(failedAction)
      : createInitialDraft(findPostDraft(userId), params),
  );
  const form = useForm<PostDraft>({
    resolver: zodResolver(postFormSchema),
    defaultValues,
  });
  const hasSavedDraft = useHasPostDraft(userId) && isDraft;
  const closeForm = useDiscardGuard(form.formState.isDirty && !isDraft);

  useEffect(() => {
    if (!isDraft) {
      return undefined;
    }
    return form.subscribe({
      formState: {values: true},
      callback({values}) {
        savePostDraft(
          userId,
          hasContent(values) ? {...values} : undefined,
        ).catch(showErrorToast);
      },
    });
  }, [form, isDraft, userId]);

  const publishPost = form.handleSubmit(
    async ({id, text, photos, pigeonId, isOrganizerPost}) => {
      const pigeon = pigeons.find(candidate => candidate.id === pigeonId);
      const payload = {
        id,
        text,
        pigeon: pigeon
          ? {id: pigeon.id, ringNumber: pigeon.ringNumber, name: pigeon.name}
          : null,
        organizer: isOrganizerPost ? organizer : null,
      };
      try {
        await queueContent(
          {type: 'savePost', payload, photos},
          failedAction?.id,
        );
        if (isDraft) {
          await deletePostDraft(userId);
        }
        closeForm(() =>
          navigation.dispatch(StackActions.popTo('Tabs', {screen: 'Feed'})),
        );
      } catch (error) {
        setFormError(form, error);
      }
    },
  );

  async function discardDraft(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('compose.discardTitle'),
      message: t('feed.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('form.keepEditing'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deletePostDraft(userId);
      closeForm();
    }
  }

  return {form, organizer, isDraft, hasSavedDraft, publishPost, discardDraft};
}
