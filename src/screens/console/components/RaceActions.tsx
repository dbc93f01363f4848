import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/buttons/Button';
import {ScreenFooter} from '../../../components/layout/ScreenFooter';
import {ConnectionRequiredBanner} from '../../../components/organizers/ConnectionRequiredBanner';
import {useIsOnline} from '../../../hooks/device/useIsOnline';
import {useKeyboardHeight} from '../../../hooks/device/useKeyboardHeight';
import type {Race} from '../../../services/api/generated';
import {DeleteDraftButton, TransitionButton} from './raceActionButtons';

interface RaceActionsProps {
  race: Race;
  onPostpone: () => void;
}

export function RaceActions({race, onPostpone}: RaceActionsProps): ReactNode {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  // Above the keyboard the buttons would be pressed by accident while arrivals are typed.
  const isKeyboardVisible = useKeyboardHeight() > 0;
  const {status} = race;
  if (isKeyboardVisible || status === 'finished' || status === 'cancelled') {
    return null;
  }
  return (
    <ScreenFooter>
      {/* A live race has this banner in its arrival form. */}
      {status !== 'live' && <ConnectionRequiredBanner />}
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
          <Button
            label={t('console.postpone.label')}
            icon={Clock}
            isDisabled={!isOnline}
            size="medium"
            className="shrink grow"
            onPress={onPostpone}
          />
        )}
        {status === 'live' && (
          <TransitionButton race={race} transition="finish" />
        )}
      </View>
    </ScreenFooter>
  );
}
