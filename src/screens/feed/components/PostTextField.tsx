import type {ReactNode} from 'react';
import {useWatch, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {FormTextField} from '../../../components/forms/FormTextField';
import type {PostDraft} from '../../../store/postDraftStore';
import {MAX_TEXT_LENGTH} from '../postForm';
import {LimitCounter} from './LimitCounter';

/** Longer text scrolls inside the field, which keeps the caret above the keyboard. */
const INPUT_STYLE = {maxHeight: 216};

export function PostTextField({
  control,
}: {
  control: Control<PostDraft>;
}): ReactNode {
  const {t} = useTranslation();
  const codePointCount = Array.from(
    useWatch({control, name: 'text'}).trim(),
  ).length;
  return (
    <View className="gap-1">
      <LimitCounter
        label={t('compose.text')}
        count={codePointCount}
        limit={MAX_TEXT_LENGTH}
      />
      <FormTextField
        control={control}
        name="text"
        aria-label={t('compose.text')}
        placeholder={t('compose.placeholder')}
        multiline
        style={INPUT_STYLE}
      />
    </View>
  );
}
