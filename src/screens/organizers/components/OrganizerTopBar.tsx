import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../../../components/base/AppText';
import {ShareButton} from '../../../components/buttons/ShareButton';
import {BackButton} from '../../../components/layout/BackButton';
import type {Organizer} from '../../../services/api/generated';
import {formatCityAndProvince} from '../../../services/provinceNames';

interface OrganizerTopBarProps {
  organizer: Organizer;
  /** Adds a background and the name, for when the cover has scrolled away. */
  isOpaque: boolean;
}

export function OrganizerTopBar({
  organizer,
  isOpaque,
}: OrganizerTopBarProps): ReactNode {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const shareText = [
    organizer.name,
    `${t(`organizers.types.${organizer.type}`)} · ${formatCityAndProvince(organizer.city, organizer.province)}`,
    organizer.addressText,
  ]
    .filter(Boolean)
    .join('\n');
  return (
    <View
      className="absolute inset-x-0 top-0 z-10"
      style={{paddingTop: insets.top}}>
      {isOpaque && (
        <View className="absolute inset-0 border-b border-divider bg-background" />
      )}
      <View className="h-14 flex-row items-center gap-2 px-4">
        <BackButton variant="raised" />
        <AppText
          variant="titleSmall"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          className="flex-1 text-center">
          {isOpaque && organizer.name}
        </AppText>
        <ShareButton
          variant="raised"
          text={shareText}
          linkPath={`organizers/${organizer.id}`}
        />
      </View>
    </View>
  );
}
