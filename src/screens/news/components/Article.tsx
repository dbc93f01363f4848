import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {Touchable} from '../../../components/base/Touchable';
import {PhotoImage} from '../../../components/media/PhotoImage';
import type {Photo} from '../../../services/photos';
import {ArticleBody} from './ArticleBody';

interface ArticleProps<PhotoSource> {
  title: string;
  body: string;
  cover: PhotoSource | null;
  images: PhotoSource[];
  byline?: ReactNode;
  /** Receives the cover and images as one list, and the index of the pressed one. */
  onOpenPhoto?: (photos: PhotoSource[], index: number) => void;
}

/** A published item or the preview of a draft. */
export function Article<PhotoSource extends Photo | string>({
  title,
  body,
  cover,
  images,
  byline,
  onOpenPhoto,
}: ArticleProps<PhotoSource>): ReactNode {
  const {t} = useTranslation();
  const photos = cover ? [cover, ...images] : images;
  const coverCount = photos.length - images.length;
  const photoViews = photos.map((photo, index) => (
    <Touchable
      key={index}
      aria-label={t('news.openImage', {
        number: index + 1,
        total: photos.length,
      })}
      disabled={!onOpenPhoto}
      onPress={() => onOpenPhoto?.(photos, index)}>
      <PhotoImage
        photo={photo}
        size="full"
        className={clsx(
          'w-full rounded-large',
          index < coverCount ? 'aspect-[8/5]' : 'aspect-[4/3]',
        )}
      />
    </Touchable>
  ));
  return (
    <View className="gap-4">
      {photoViews.slice(0, coverCount)}
      <AppText role="heading" variant="titleLarge" className="px-1">
        {title}
      </AppText>
      {byline}
      <ArticleBody body={body} />
      {photoViews.slice(coverCount)}
    </View>
  );
}
