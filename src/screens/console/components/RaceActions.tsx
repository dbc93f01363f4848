import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/buttons/Button';
import {Banner} from '../../../components/feedback/Banner';
import {OfflineGlyph} from '../../../components/icons/glyphs';
import {ScreenFooter} from '../../../components/layout/ScreenFooter';
import {useIsOnline} from '../../../hooks/device/useIsOnline';
import {useKeyboardHeight} from '../../../hooks/device/useKeyboardHeight';
import type {Race} from '../../../services/api/generated';
import {PostponeSheet} from './PostponeSheet';
import {DeleteDraftButton, TransitionButton} from './raceActionButtons';

export function RaceActions({race}: {race: Race}): ReactNode {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  // Above the keyboard these buttons would be hit by accident while arrivals are typed.
  const isTyping = useKeyboardHeight() > 0;
  const [isPostponing, setIsPostponing] = useState(false);
  const {status} = race;
  if (isTyping || status === 'finished' || status === 'cancelled') {
    return null;
  }
  const postponeProps = {
    label: t('console.postpone.label'),
    icon: Clock,
    isDisabled: !isOnline,
    onPress: () => setIsPostponing(true),
  };
  return (
    <ScreenFooter>
      {!isOnline && (
        <Banner icon={OfflineGlyph} message={t('offline.needsConnection')} />
      )}
      {status === 'live' && race.arrivalCount === 0 && (
        <Button {...postponeProps} variant="raised" size="small" />
      )}
      <View className="flex-row gap-2">
        {status === 'draft' ? (
          <DeleteDraftButton race={race} />
        ) : (
          <TransitionButton race={race} transition="cancel" />
        )}
        {status === 'draft' && (
          <TransitionButton race={race} transition="publish" />
        )}
        {status === 'upcoming' && (
          <Button {...postponeProps} size="medium" className="shrink grow" />
        )}
        {status === 'live' && (
          <TransitionButton race={race} transition="finish" />
        )}
      </View>
      <PostponeSheet
        race={race}
        isOpen={isPostponing}
        onClose={() => setIsPostponing(false)}
      />
    </ScreenFooter>
  );
}
