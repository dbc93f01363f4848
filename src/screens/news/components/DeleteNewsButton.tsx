import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/buttons/Button';
import {useIsOnline} from '../../../hooks/device/useIsOnline';
import {useDeleteNewsItem} from '../../../hooks/news/useDeleteNewsItem';
import type {NewsItem} from '../../../services/api/generated';
import {requestConfirmation} from '../../../store/confirmationStore';

interface DeleteNewsButtonProps {
  item: NewsItem;
  onDeleted: () => void;
}

export function DeleteNewsButton({
  item,
  onDeleted,
}: DeleteNewsButtonProps): ReactNode {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const deleteMutation = useDeleteNewsItem(item.id);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('newsEditor.deleteTitle'),
      message: t('newsEditor.deleteMessage', {title: item.title}),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteMutation.mutate(undefined, {onSuccess: onDeleted});
    }
  }

  return (
    <Button
      label={t('newsEditor.delete')}
      icon={Trash}
      variant="dangerOutline"
      size="medium"
      isDisabled={!isOnline}
      isLoading={deleteMutation.isPending}
      onPress={() => void confirmDeletion()}
    />
  );
}
