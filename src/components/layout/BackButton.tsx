import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ButtonVariant} from '../buttons/buttonVariants';
import {IconButton} from '../buttons/IconButton';
import {ChevronLeftGlyph} from '../icons/glyphs';

export function BackButton({variant}: {variant?: ButtonVariant}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ChevronLeftGlyph}
      label={t('common.back')}
      variant={variant}
      onPress={() => navigation.goBack()}
    />
  );
}
