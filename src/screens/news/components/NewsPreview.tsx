import Eye from 'iconsax-react-nativejs/dist/esm/Eye';
import type {ReactNode} from 'react';
import {useWatch, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/feedback/EmptyState';
import type {NewsDraft} from '../../../hooks/news/useSaveNewsItem';
import {Article} from './Article';

export function NewsPreview({
  control,
}: {
  control: Control<NewsDraft>;
}): ReactNode {
  const {t} = useTranslation();
  const [title, body, cover, images] = useWatch({
    control,
    name: ['title', 'body', 'cover', 'images'],
  });
  if (!title.trim() && !body.trim()) {
    return (
      <EmptyState
        icon={Eye}
        title={t('newsEditor.emptyPreviewTitle')}
        message={t('newsEditor.emptyPreviewMessage')}
      />
    );
  }
  return <Article title={title} body={body} cover={cover} images={images} />;
}
