import {clsx} from 'clsx';
import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {ThemeScope} from '../../../components/base/ThemeScope';
import {TONES} from '../../../components/base/tones';
import {Icon} from '../../../components/icons/Icon';
import {MANEUVER_GLYPHS} from '../../../components/venueNavigation/navigationGlyphs';
import {getGuidanceIcon} from '../../../components/venueNavigation/navigationIcons';
import type {NavigationSession} from '../../../store/venueNavigation/navigationSession';
import {describeGuidance} from '../../../store/venueNavigation/navigationText';

/** The card covers the map, so its text grows less than other text does. */
const MAX_FONT_SCALE = 1.3;

export function ManeuverCard({
  session,
}: {
  session: NavigationSession;
}): ReactNode {
  const {t} = useTranslation();
  const {title, detail, nextStep, followingStep} = describeGuidance(session);
  const tone = TONES[nextStep ? 'primary' : 'accent'];

  const announcement = nextStep ? detail : title;
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  return (
    <ThemeScope
      colorScheme="dark"
      className="overflow-hidden rounded-large border border-overlayBorder bg-background">
      <View accessible className="flex-row items-center gap-3.5 p-3.5">
        <View
          className={clsx(
            'h-[72px] w-[72px] items-center justify-center rounded-medium',
            tone.className,
          )}>
          <Icon
            icon={getGuidanceIcon(session)}
            size={nextStep ? 48 : 36}
            color={tone.color}
          />
        </View>
        <View className="flex-1">
          <AppText
            variant={nextStep ? 'display' : 'titleSmall'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {title}
          </AppText>
          <AppText
            variant={nextStep ? 'bodyLarge' : 'label'}
            color={nextStep ? 'onOverlay' : 'onOverlaySecondary'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {detail}
          </AppText>
        </View>
      </View>
      {followingStep && (
        <View
          accessible
          className="min-h-11 flex-row items-center gap-2 bg-surfaceRaised px-4">
          <AppText
            color="onOverlaySecondary"
            maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t('navigation.then')}
          </AppText>
          <Icon icon={MANEUVER_GLYPHS[followingStep.maneuver]} size={18} />
          <AppText
            variant="bodyMedium"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            className="flex-1">
            {followingStep.instruction}
          </AppText>
        </View>
      )}
    </ThemeScope>
  );
}
