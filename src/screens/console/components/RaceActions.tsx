import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/buttons/Button';
import {ScreenFooter} from '../../../components/layout/ScreenFooter';
import {ConnectionRequiredBanner} from '../../../components/organizers/ConnectionRequiredBanner';
import {useIsOnline} from '../../../hooks/device/useIsOnline';
import {useKeyboardHeight} from '../../../hooks/device/useKeyboardHeight';
import type {Race} from '../../../services/api/generated';
import {PostponeSheet} from './PostponeSheet';
import {DeleteDraftButton, TransitionButton} from './raceActionButtons';

function ActionFooter({
  race,
  onPostpone,
}: {
  race: Race;
  onPostpone: () => void;
}): ReactNode {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const {status} = race;
  const postponeProps = {
    label: t('console.postpone.label'),
    icon: Clock,
    isDisabled: !isOnline,
    onPress: onPostpone,
  };
  return (
    <ScreenFooter>
      <ConnectionRequiredBanner />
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
    </ScreenFooter>
  );
}

export function RaceActions({race}: {race: Race}): ReactNode {
  // Above the keyboard the buttons would be pressed by accident while arrivals are typed.
  const isKeyboardVisible = useKeyboardHeight() > 0;
  const [isPostponing, setIsPostponing] = useState(false);
  if (race.status === 'finished' || race.status === 'cancelled') {
    return null;
  }
  return (
    <>
      {!isKeyboardVisible && (
        <ActionFooter race={race} onPostpone={() => setIsPostponing(true)} />
      )}
      <PostponeSheet
        race={race}
        isOpen={isPostponing}
        onClose={() => setIsPostponing(false)}
      />
    </>
  );
}
