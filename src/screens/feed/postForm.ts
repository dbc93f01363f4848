import {t} from 'i18next';
import {v4 as createUuid} from 'uuid';
import {z} from 'zod';
import {zPostInput} from '../../services/api/generated/zod.gen';
import type {Photo} from '../../services/photos';
import type {QueuedAction} from '../../store/actions/queuedAction';
import type {PostDraft} from '../../store/postDraftStore';

export type ComposeParams = NonNullable<
  ReactNavigation.RootParamList['Compose']
>;

const textSchema = zPostInput.shape.text.unwrap().unwrap();
const photoUrlsSchema = zPostInput.shape.photoUrls.unwrap().unwrap();

export const MAX_TEXT_LENGTH = Number(textSchema.maxLength);
export const MAX_PHOTO_COUNT = Number(z.toJSONSchema(photoUrlsSchema).maxItems);

export const postFormSchema = z
  .object({
    id: z.string(),
    text: z.string().trim().pipe(textSchema),
    photos: z.array(z.custom<Photo>()),
    pigeonId: z.string().nullable(),
    isOrganizerPost: z.boolean(),
  })
  .refine(hasContent, {path: ['text'], error: () => t('errors.emptyPost')});

export function hasContent({
  text,
  photos,
}: Pick<PostDraft, 'text' | 'photos'>): boolean {
  return text.trim() !== '' || photos.length > 0;
}

export function convertFailedPost({
  payload,
  photos,
}: QueuedAction<'savePost'>): PostDraft {
  return {
    // The refused id can belong to a deleted post.
    id: createUuid(),
    text: payload.text,
    photos,
    pigeonId: payload.pigeon?.id ?? null,
    isOrganizerPost: payload.organizer !== null,
  };
}

/** Adds the text and pigeon that another screen proposes to the saved draft, which loses none of its text. */
export function createInitialDraft(
  savedDraft: PostDraft | undefined,
  {text = '', pigeonId}: ComposeParams,
): PostDraft {
  if (!savedDraft) {
    return {
      id: createUuid(),
      text,
      photos: [],
      pigeonId: pigeonId ?? null,
      // An organizer posts in its name by default, except about the user's own pigeon.
      isOrganizerPost: pigeonId === undefined,
    };
  }
  return {
    ...savedDraft,
    text: savedDraft.text.includes(text)
      ? savedDraft.text
      : `${savedDraft.text}\n\n${text}`.trim(),
    pigeonId: pigeonId ?? savedDraft.pigeonId,
  };
}
