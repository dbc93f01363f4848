import type {ReactNode} from 'react';
import {Controller, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/base/Card';
import {FormTextField} from '../../../components/forms/FormTextField';
import {PhotoField} from '../../../components/forms/PhotoField';
import {NewsCover} from '../../../components/news/NewsCover';
import type {NewsDraft} from '../../../hooks/news/useSaveNewsItem';
import {NewsImagesField} from './NewsImagesField';

// An input of fixed height scrolls to its caret; one that grew with the article would extend behind the keyboard.
const BODY_INPUT_STYLE = {height: 240};

export function NewsFields({
  form,
}: {
  form: UseFormReturn<NewsDraft>;
}): ReactNode {
  const {t} = useTranslation();
  const {control} = form;
  return (
    <>
      <Card className="gap-3 p-4">
        <FormTextField
          control={control}
          name="title"
          label={t('newsEditor.headline')}
        />
        <FormTextField
          control={control}
          name="body"
          label={t('newsEditor.body')}
          hint={t('newsEditor.bodyHint')}
          multiline
          style={BODY_INPUT_STYLE}
        />
      </Card>
      <Card className="gap-3 p-4">
        <Controller
          control={control}
          name="cover"
          render={({field}) => (
            <PhotoField
              label={t('newsEditor.cover')}
              value={field.value}
              onChange={field.onChange}
              preview={<NewsCover cover={field.value} />}
            />
          )}
        />
        <NewsImagesField form={form} />
      </Card>
    </>
  );
}
