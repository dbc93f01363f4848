import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {stopNavigation} from '../../store/venueNavigation/navigationController';
import {
  dismissOutcome,
  useVenueNavigationStore,
} from '../../store/venueNavigation/navigationStore';
import {describeGuidance} from '../../store/venueNavigation/navigationText';
import {AppText, COMPACT_FONT_SCALE} from '../base/AppText';
import {ThemeScope} from '../base/ThemeScope';
import type {Tone} from '../base/tones';
import {Touchable} from '../base/Touchable';
import {IconButton} from '../buttons/IconButton';
import {CloseGlyph} from '../icons/glyphs';
import type {IconComponent} from '../icons/Icon';
import {IconCircle} from '../icons/IconCircle';
import {StopGlyph} from './navigationGlyphs';
import {ENDING_ICONS, getGuidanceIcon} from './navigationIcons';

interface NavigationBarProps {
  icon: IconComponent;
  tone: Tone;
  title: string;
  detail: string;
  action: ReactNode;
}

function NavigationBar({
  icon,
  tone,
  title,
  detail,
  action,
}: NavigationBarProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ThemeScope
      colorScheme="dark"
      className="mb-2.5 flex-row items-center rounded-large border border-overlayBorder bg-overlay pr-2">
      <Touchable
        aria-label={`${t('navigation.returnToNavigation')}: ${title}, ${detail}`}
        onPress={() => navigation.navigate('VenueNavigation')}
        className="min-h-[60px] flex-1 flex-row items-center gap-2.5 p-2">
        <IconCircle icon={icon} tone={tone} size={44} />
        <View className="flex-1">
          <AppText
            variant="bodyStrong"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {title}
          </AppText>
          <AppText
            variant="label"
            color="onOverlaySecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {detail}
          </AppText>
        </View>
      </Touchable>
      {action}
    </ThemeScope>
  );
}

/** Leads back to a running navigation, or to one that ended without the user stopping it. */
export function ActiveNavigationBar(): ReactNode {
  const {t} = useTranslation();
  const {session, outcome} = useVenueNavigationStore();
  if (session) {
    const {title, detail} = describeGuidance(session);
    return (
      <NavigationBar
        icon={getGuidanceIcon(session)}
        tone="primary"
        title={title}
        detail={detail}
        action={
          <IconButton
            icon={StopGlyph}
            label={t('navigation.stopNavigation')}
            variant="danger"
            onPress={() => void stopNavigation()}
          />
        }
      />
    );
  }
  if (!outcome || outcome.ending === 'stopped') {
    return null;
  }
  return (
    <NavigationBar
      {...ENDING_ICONS[outcome.ending]}
      title={t(`navigation.endings.${outcome.ending}.title`)}
      detail={outcome.venue.name}
      action={
        <IconButton
          icon={CloseGlyph}
          label={t('common.dismiss')}
          variant="overlay"
          onPress={dismissOutcome}
        />
      }
    />
  );
}
