import {clsx} from 'clsx';
import Profile from 'iconsax-react-nativejs/dist/esm/Profile';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {Photo} from '../../services/photos';
import {getInitials} from '../../utils/initials';
import {AppText} from '../base/AppText';
import {selectTone, TONES, type Tone} from '../base/tones';
import {Icon} from '../icons/Icon';
import {PhotoImage} from './PhotoImage';

const INITIALS_TONES: Tone[] = ['positive', 'warning', 'accent'];

interface AvatarProps {
  name: string;
  photo: Photo | string | null;
  size?: number;
}

export function Avatar({name, photo, size = 44}: AvatarProps): ReactNode {
  const initials = getInitials(name);
  const {className, color} = TONES[selectTone(name, INITIALS_TONES)];
  const placeholder = initials ? (
    <AppText
      variant={size > 56 ? 'titleMedium' : 'bodyStrong'}
      color={color}
      allowFontScaling={false}>
      {initials}
    </AppText>
  ) : (
    <Icon icon={Profile} variant="Bold" size={size / 2} color={color} />
  );
  return (
    <View
      aria-hidden
      className={clsx(
        'items-center justify-center overflow-hidden rounded-full',
        className,
      )}
      style={{width: size, height: size}}>
      {photo ? (
        <PhotoImage photo={photo} className="h-full w-full" />
      ) : (
        placeholder
      )}
    </View>
  );
}
