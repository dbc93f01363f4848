import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText, COMPACT_FONT_SCALE} from '../../../components/base/AppText';
import {ShareButton} from '../../../components/buttons/ShareButton';
import {BackButton} from '../../../components/layout/BackButton';
import {ScreenBackground} from '../../../components/layout/ScreenBackground';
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
  ].join('\n');
  return (
    <View
      className="absolute inset-x-0 top-0 z-10"
      style={{paddingTop: insets.top}}>
      {isOpaque && (
        <View className="absolute inset-0 overflow-hidden border-b border-divider bg-background">
          <ScreenBackground />
        </View>
      )}
      <View className="h-14 flex-row items-center gap-2 px-4">
        <BackButton variant="raised" />
        <AppText
          variant="titleSmall"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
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
