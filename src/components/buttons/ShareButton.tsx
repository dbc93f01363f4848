import Export from 'iconsax-react-nativejs/dist/esm/Export';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {shareLink} from '../../services/sharing';
import type {ButtonVariant} from './buttonVariants';
import {IconButton} from './IconButton';

interface ShareButtonProps {
  text: string;
  linkPath: string;
  variant?: ButtonVariant;
}

export function ShareButton({
  text,
  linkPath,
  variant,
}: ShareButtonProps): ReactNode {
  const {t} = useTranslation();
  return (
    <IconButton
      icon={Export}
      label={t('common.share')}
      variant={variant}
      onPress={() => shareLink(text, linkPath)}
    />
  );
}
