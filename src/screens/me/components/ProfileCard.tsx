import {useNavigation} from '@react-navigation/native';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import LocationAdd from 'iconsax-react-nativejs/dist/esm/LocationAdd';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  RadialGradients,
  type Gradient,
} from '../../../components/artwork/RadialGradients';
import {AppText, COMPACT_FONT_SCALE} from '../../../components/base/AppText';
import {Card} from '../../../components/base/Card';
import {Divider} from '../../../components/base/Divider';
import {Touchable} from '../../../components/base/Touchable';
import {IconButton} from '../../../components/buttons/IconButton';
import {ChevronRightGlyph} from '../../../components/icons/glyphs';
import {Icon} from '../../../components/icons/Icon';
import {LoftThumbnail} from '../../../components/map/LoftThumbnail';
import {Avatar} from '../../../components/media/Avatar';
import {useChooseLoft} from '../../../hooks/account/useChooseLoft';
import type {Profile} from '../../../hooks/account/useProfile';
import {formatInstant} from '../../../services/timeFormat';
import {formatPoint} from '../../../utils/coordinates';

const GRADIENTS: Gradient[] = [
  {
    color: 'primary',
    cx: '78%',
    cy: '105%',
    rx: 170,
    ry: 80,
    opacity: {light: 0.55, dark: 0.18},
  },
];

export function ProfileCard({profile}: {profile: Profile}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const chooseLoft = useChooseLoft();
  return (
    <Card className="gap-3 p-3.5">
      <RadialGradients gradients={GRADIENTS} className="rounded-large" />
      <View className="flex-row items-center gap-3">
        <Avatar name={profile.displayName} photo={profile.avatar} size={64} />
        <View className="flex-1">
          <AppText variant="titleMedium" numberOfLines={3}>
            {profile.displayName}
          </AppText>
          <AppText
            variant="label"
            color="textSecondary"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {t('me.roleAndYear', {
              role: t(`me.roles.${profile.role}`),
              year: formatInstant(profile.createdAt, 'year'),
            })}
          </AppText>
        </View>
        <IconButton
          icon={Edit2}
          label={t('me.editProfile')}
          onPress={() => navigation.navigate('EditProfile')}
        />
      </View>
      <Divider />
      <Touchable
        className="flex-row items-center gap-3"
        onPress={() => void chooseLoft()}>
        <View className="h-[52px] w-16 items-center justify-center overflow-hidden rounded-medium bg-secondarySubtle">
          {profile.loft ? (
            <LoftThumbnail point={profile.loft} className="h-full w-full" />
          ) : (
            <Icon icon={LocationAdd} variant="Bold" color="textAccent" />
          )}
        </View>
        <View className="flex-1">
          <AppText variant="bodyStrong">
            {t('pointPicker.purpose.myLoft')}
          </AppText>
          <AppText
            variant="label"
            color="textSecondary"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {profile.loft ? formatPoint(profile.loft) : t('me.setLoft')}
          </AppText>
        </View>
        <Icon icon={ChevronRightGlyph} size={18} color="textSecondary" />
      </Touchable>
    </Card>
  );
}
