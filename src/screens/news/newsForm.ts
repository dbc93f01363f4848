import {z} from 'zod';
import type {NewsDraft} from '../../hooks/news/useSaveNewsItem';
import type {NewsItem} from '../../services/api/generated';
import {zNewsInput} from '../../services/api/generated/zod.gen';
import {createUploadedPhoto, type Photo} from '../../services/photos';

/** The `maxItems` of NewsInput.imageUrls, which zod does not expose as a property. */
export const MAX_NEWS_IMAGE_COUNT = 9;

export const newsFormSchema = z.object({
  title: z.string().trim().pipe(zNewsInput.shape.title),
  body: z.string().trim().pipe(zNewsInput.shape.body),
  cover: z.custom<Photo | null>(),
  images: z.array(z.custom<Photo>()),
});

export function createNewsDraft(item: NewsItem | undefined): NewsDraft {
  return {
    title: item?.title ?? '',
    body: item?.body ?? '',
    cover: createUploadedPhoto(item?.coverUrl),
    images: item?.imageUrls.map(url => ({kind: 'uploaded', url})) ?? [],
  };
}
