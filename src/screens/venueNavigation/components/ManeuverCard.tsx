import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, COMPACT_FONT_SCALE} from '../../../components/base/AppText';
import {ThemeScope} from '../../../components/base/ThemeScope';
import {TONES} from '../../../components/base/tones';
import {Icon} from '../../../components/icons/Icon';
import {MANEUVER_GLYPHS} from '../../../components/venueNavigation/navigationGlyphs';
import {getGuidanceIcon} from '../../../components/venueNavigation/navigationIcons';
import {useAnnouncement} from '../../../hooks/device/useAnnouncement';
import {useIsNarrowScreen} from '../../../hooks/device/useIsNarrowScreen';
import type {NavigationSession} from '../../../store/venueNavigation/navigationSession';
import {describeGuidance} from '../../../store/venueNavigation/navigationText';

export function ManeuverCard({
  session,
}: {
  session: NavigationSession;
}): ReactNode {
  const {t} = useTranslation();
  const {title, detail, nextStep, followingStep} = describeGuidance(session);
  const isNarrow = useIsNarrowScreen();
  const tileSize = isNarrow ? 56 : 72;
  const tone = TONES[nextStep ? 'primary' : 'accent'];

  useAnnouncement(nextStep ? detail : title);

  return (
    <ThemeScope
      colorScheme="dark"
      className="overflow-hidden rounded-large border border-overlayBorder bg-background">
      <View
        accessible
        className={clsx(
          'flex-row items-center',
          isNarrow ? 'gap-2.5 p-2.5' : 'gap-3.5 p-3.5',
        )}>
        <View
          className={clsx(
            'items-center justify-center rounded-medium',
            tone.className,
          )}
          style={{width: tileSize, height: tileSize}}>
          <Icon
            icon={getGuidanceIcon(session)}
            size={tileSize * (nextStep ? 2 / 3 : 1 / 2)}
            color={tone.color}
          />
        </View>
        <View className="flex-1">
          <AppText
            variant={nextStep ? 'display' : 'titleSmall'}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {title}
          </AppText>
          <AppText
            variant={nextStep ? 'bodyLarge' : 'label'}
            color={nextStep ? 'onOverlay' : 'onOverlaySecondary'}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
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
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {t('navigation.then')}
          </AppText>
          <Icon icon={MANEUVER_GLYPHS[followingStep.maneuver]} size={18} />
          <AppText
            variant="bodyMedium"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            className="flex-1">
            {followingStep.instruction}
          </AppText>
        </View>
      )}
    </ThemeScope>
  );
}
