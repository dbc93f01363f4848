import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {deleteNewsItem} from '../../services/api/generated';
import {invalidateOperations} from '../../services/queryClient';
import {showErrorToast} from '../../services/toast';

export function useDeleteNewsItem(
  newsId: string,
): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => deleteNewsItem({path: {id: newsId}}),
    onSuccess: () => void invalidateOperations(['listNews', 'getNewsItem']),
    onError: error => showErrorToast(error),
  });
}
