import {zodResolver} from '@hookform/resolvers/zod';
import Send2 from 'iconsax-react-nativejs/dist/esm/Send2';
import type {ReactNode, Ref} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View, type TextInput} from 'react-native';
import {v4 as createUuid} from 'uuid';
import {z} from 'zod';
import {IconButton} from '../../../components/buttons/IconButton';
import {Banner} from '../../../components/feedback/Banner';
import {FormTextField} from '../../../components/forms/FormTextField';
import {useFailedAction} from '../../../hooks/actionQueue/useQueuedActions';
import {setFormError} from '../../../hooks/forms/formErrors';
import {useDiscardGuard} from '../../../hooks/forms/useDiscardGuard';
import {zCommentInput} from '../../../services/api/generated/zod.gen';
import {queueContent} from '../../../store/actionQueue/queueContent';

const INPUT_STYLE = {minHeight: 48, maxHeight: 140};

const formSchema = z.object({
  text: z.string().trim().pipe(zCommentInput.shape.text),
});

interface CommentFormProps {
  postId: string;
  failedActionId: string | undefined;
  inputRef: Ref<TextInput>;
  onQueued: () => void;
}

export function CommentForm({
  postId,
  failedActionId,
  inputRef,
  onQueued,
}: CommentFormProps): ReactNode {
  const {t} = useTranslation();
  const failedAction = useFailedAction('saveComment', failedActionId);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {text: failedAction?.payload.text ?? ''},
  });
  const {control, formState} = form;
  const hasText = useWatch({control, name: 'text'}).trim() !== '';
  useDiscardGuard(formState.isDirty && hasText);

  const sendComment = form.handleSubmit(async ({text}) => {
    try {
      await queueContent(
        {type: 'saveComment', payload: {id: createUuid(), postId, text}},
        failedAction?.id,
      );
      form.reset({text: ''});
      onQueued();
    } catch (error) {
      setFormError(form, error);
    }
  });

  return (
    <>
      <Banner tone="danger" message={formState.errors.root?.message} />
      <View className="flex-row gap-2">
        <FormTextField
          ref={inputRef}
          control={control}
          name="text"
          aria-label={t('comments.placeholder')}
          placeholder={t('comments.placeholder')}
          multiline
          style={INPUT_STYLE}
          className="flex-1"
        />
        <View className="pt-[3px]">
          <IconButton
            icon={Send2}
            label={t('comments.send')}
            variant="action"
            isDisabled={!hasText || formState.isSubmitting}
            onPress={() => void sendComment()}
          />
        </View>
      </View>
    </>
  );
}
