import {clsx} from 'clsx';
import Buildings from 'iconsax-react-nativejs/dist/esm/Buildings';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {Photo} from '../../services/photos';
import {AppText} from '../base/AppText';
import {selectTone, TONES, type Tone} from '../base/tones';
import {Icon} from '../icons/Icon';
import {PhotoImage} from '../media/PhotoImage';

const PLACEHOLDER_TONES: Tone[] = [
  'accent',
  'primary',
  'warning',
  'positive',
  'danger',
];
const RADIUS_RATIO = 15 / 48;

interface OrganizerLogoProps {
  name: string;
  /** A string is an upload's relative URL. Without a logo the name's first character is shown. */
  logo: Photo | string | null;
  size?: number;
}

export function OrganizerLogo({
  name,
  logo,
  size = 48,
}: OrganizerLogoProps): ReactNode {
  const [initial = ''] = Array.from(name.trim().toUpperCase());
  const {className, color} = TONES[selectTone(initial, PLACEHOLDER_TONES)];
  const placeholder = initial ? (
    <AppText
      variant={size >= 56 ? 'titleLarge' : 'titleMedium'}
      color={color}
      allowFontScaling={false}>
      {initial}
    </AppText>
  ) : (
    <Icon icon={Buildings} variant="Bold" size={size / 2} color={color} />
  );
  return (
    <View
      aria-hidden
      className={clsx('items-center justify-center overflow-hidden', className)}
      style={{width: size, height: size, borderRadius: size * RADIUS_RATIO}}>
      {logo ? (
        <PhotoImage photo={logo} className="h-full w-full" />
      ) : (
        placeholder
      )}
    </View>
  );
}
