import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {Photo} from '../../services/photos';
import {LoftIllustration} from '../artwork/LoftIllustration';
import {PhotoImage} from '../media/PhotoImage';

interface NewsCoverProps {
  /** A string is an upload's relative URL. Without a cover the loft illustration is shown. */
  cover: Photo | string | null;
}

export function NewsCover({cover}: NewsCoverProps): ReactNode {
  return (
    <View className="h-[88px] w-[104px] overflow-hidden rounded-medium">
      {cover ? (
        <PhotoImage photo={cover} className="h-full w-full" />
      ) : (
        <LoftIllustration />
      )}
    </View>
  );
}
