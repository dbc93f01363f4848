import {zodResolver} from '@hookform/resolvers/zod';
import {StackActions, useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {ProgressBar} from '../../../components/base/ProgressBar';
import {SegmentedControl} from '../../../components/buttons/SegmentedControl';
import {ScrollContent} from '../../../components/layout/ScrollContent';
import {OnlineFormFooter} from '../../../components/organizers/OnlineFormFooter';
import {setFormError} from '../../../hooks/forms/formErrors';
import {useDiscardGuard} from '../../../hooks/forms/useDiscardGuard';
import {
  useSaveNewsItem,
  type NewsDraft,
} from '../../../hooks/news/useSaveNewsItem';
import type {NewsItem} from '../../../services/api/generated';
import {showToast} from '../../../services/toast';
import {createNewsDraft, newsFormSchema} from '../newsForm';
import {DeleteNewsButton} from './DeleteNewsButton';
import {NewsFields} from './NewsFields';
import {NewsPreview} from './NewsPreview';

const EDITOR_MODES = ['write', 'preview'] as const;

/** `item` is undefined for a new article. */
export function NewsForm({item}: {item?: NewsItem}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [newsId] = useState(() => item?.id ?? createUuid());
  const [mode, setMode] = useState<(typeof EDITOR_MODES)[number]>('write');
  const {saveDraft, uploadFraction} = useSaveNewsItem(newsId);
  const form = useForm<NewsDraft>({
    resolver: zodResolver(newsFormSchema),
    // The form can open on a cached item; a refetch then updates the fields that the user has not edited.
    values: createNewsDraft(item),
    resetOptions: {keepDirtyValues: true},
  });
  const {errors, dirtyFields, isSubmitting} = form.formState;
  const closeForm = useDiscardGuard(Object.keys(dirtyFields).length > 0);

  const submitForm = form.handleSubmit(
    async draft => {
      try {
        await saveDraft(draft);
        showToast({
          message: t(item ? 'newsEditor.saved' : 'newsEditor.published'),
        });
        closeForm();
      } catch (error) {
        setFormError(form, error);
      }
    },
    () => setMode('write'),
  );

  function handleDeleted(): void {
    showToast({message: t('newsEditor.deleted')});
    // The previous screen can be the deleted article.
    closeForm(() => navigation.dispatch(StackActions.popTo('ConsoleNews')));
  }

  return (
    <>
      <ScrollContent>
        <SegmentedControl
          options={EDITOR_MODES.map(value => ({
            value,
            label: t(`newsEditor.modes.${value}`),
          }))}
          value={mode}
          onChange={setMode}
        />
        {mode === 'write' ? (
          <NewsFields form={form} />
        ) : (
          <NewsPreview control={form.control} />
        )}
        {item && mode === 'write' && (
          <DeleteNewsButton item={item} onDeleted={handleDeleted} />
        )}
      </ScrollContent>
      <OnlineFormFooter
        submitLabel={t(item ? 'newsEditor.save' : 'newsEditor.publish')}
        errors={errors}
        isSubmitting={isSubmitting}
        onSubmit={() => void submitForm()}>
        {uploadFraction !== undefined && (
          <ProgressBar
            fraction={uploadFraction}
            label={t('newsEditor.uploading')}
          />
        )}
      </OnlineFormFooter>
    </>
  );
}
