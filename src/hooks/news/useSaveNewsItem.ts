import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {
  saveNewsItem,
  type NewsInput,
  type NewsItem,
} from '../../services/api/generated';
import {getNewsItemOptions} from '../../services/api/generated/@tanstack/react-query.gen';
import {getPhotoUri, uploadPhoto, type Photo} from '../../services/photos';
import {invalidateOperations, queryClient} from '../../services/queryClient';
import {getLanguage} from '../../services/translations';

export interface NewsDraft extends Pick<NewsInput, 'title' | 'body'> {
  cover: Photo | null;
  images: Photo[];
}

interface NewsSaver {
  saveDraft: (draft: NewsDraft) => Promise<NewsItem>;
  /** From 0 to 1 while photos are uploading, otherwise undefined. */
  uploadFraction: number | undefined;
}

export function useSaveNewsItem(newsId: string): NewsSaver {
  const [uploadFraction, setUploadFraction] = useState<number>();
  // After a failure, the next attempt uploads only the remaining photos.
  const [urlsByUri] = useState(() => new Map<string, string>());

  async function uploadPhotos(photos: Photo[]): Promise<string[]> {
    const urls: string[] = [];
    for (const [index, photo] of photos.entries()) {
      const uri = getPhotoUri(photo, 'full');
      const url =
        urlsByUri.get(uri) ??
        (await uploadPhoto(photo, fraction =>
          setUploadFraction((index + fraction) / photos.length),
        ));
      urlsByUri.set(uri, url);
      urls.push(url);
    }
    return urls;
  }

  const {mutateAsync} = useMutation({
    async mutationFn({cover, images, ...text}: NewsDraft) {
      const urls = await uploadPhotos(cover ? [...images, cover] : images);
      const {data} = await saveNewsItem({
        path: {id: newsId},
        body: {
          ...text,
          imageUrls: urls.slice(0, images.length),
          coverUrl: urls[images.length],
        },
      });
      return data;
    },
    onSuccess(item) {
      const {queryKey} = getNewsItemOptions({
        path: {id: newsId},
        query: {language: getLanguage()},
      });
      queryClient.setQueryData(queryKey, item);
      void invalidateOperations(['listNews']);
    },
    onSettled: () => setUploadFraction(undefined),
  });

  return {saveDraft: mutateAsync, uploadFraction};
}
