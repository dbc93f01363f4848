import Profile from 'iconsax-react-nativejs/dist/esm/Profile';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {Photo} from '../../services/photos';
import {getInitials} from '../../utils/initials';
import {AppText} from '../base/AppText';
import {Icon} from '../icons/Icon';
import {PhotoImage} from './PhotoImage';

interface AvatarProps {
  name: string;
  photo: Photo | string | null;
  size?: number;
}

function AvatarContent({name, photo, size}: Required<AvatarProps>): ReactNode {
  if (photo) {
    return <PhotoImage photo={photo} className="h-full w-full" />;
  }
  if (!name.trim()) {
    return (
      <Icon icon={Profile} variant="Bold" size={size / 2} color="textAccent" />
    );
  }
  return (
    <AppText
      variant={size > 56 ? 'titleMedium' : 'bodyStrong'}
      color="textAccent"
      allowFontScaling={false}>
      {getInitials(name)}
    </AppText>
  );
}

export function Avatar({name, photo, size = 44}: AvatarProps): ReactNode {
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full bg-secondarySubtle"
      style={{width: size, height: size}}>
      <AvatarContent name={name} photo={photo} size={size} />
    </View>
  );
}
