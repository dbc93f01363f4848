import {clsx} from 'clsx';
import Buildings from 'iconsax-react-nativejs/dist/esm/Buildings';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {Photo} from '../../services/photos';
import {getInitials} from '../../utils/initials';
import {AppText} from '../base/AppText';
import {TONES, type Tone} from '../base/tones';
import {Icon} from '../icons/Icon';
import {PhotoImage} from '../media/PhotoImage';

const INITIALS_TONES: Tone[] = ['accent', 'primary', 'warning'];
const RADIUS_RATIO = 15 / 48;

interface OrganizerLogoProps {
  name: string;
  /** A string is an upload's relative URL. Without a logo the name's initials are shown. */
  logo: Photo | string | null;
  size?: number;
}

/** Derives the tone from `initials`, so that an organizer has the same one on every screen. */
function selectTone(initials: string): Tone {
  const checksum = Array.from(initials).reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return INITIALS_TONES[checksum % INITIALS_TONES.length] ?? 'accent';
}

export function OrganizerLogo({
  name,
  logo,
  size = 48,
}: OrganizerLogoProps): ReactNode {
  const initials = getInitials(name);
  const {className, color} = TONES[selectTone(initials)];
  const placeholder = initials ? (
    <AppText
      variant={
        size >= 56 || (size >= 44 && initials.length === 1)
          ? 'titleMedium'
          : 'headline'
      }
      color={color}
      allowFontScaling={false}>
      {initials}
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
