import {useNavigation} from '@react-navigation/native';
import MedalStar from 'iconsax-react-nativejs/dist/esm/MedalStar';
import Routing from 'iconsax-react-nativejs/dist/esm/Routing';
import Setting4 from 'iconsax-react-nativejs/dist/esm/Setting4';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/buttons/Button';
import {FollowButton} from '../../../components/follows/FollowButton';
import {ScreenFooter} from '../../../components/layout/ScreenFooter';
import {useApprovedOrganizerId} from '../../../hooks/account/useUserId';
import {useIsNarrowScreen} from '../../../hooks/device/useIsNarrowScreen';
import type {Race} from '../../../services/api/generated';
import {createRaceFollowTarget} from '../../../store/actions/followActions';

interface RaceActionsProps {
  race: Race;
  reminderButton: ReactNode;
}

export function RaceActions({
  race,
  reminderButton,
}: RaceActionsProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  const isOwner = useApprovedOrganizerId() === race.organizerId;
  const isPublished = race.status !== 'draft';
  const params = {raceId: race.id};
  return (
    <ScreenFooter>
      {isPublished && (
        <View className="flex-row gap-2">
          <FollowButton
            target={createRaceFollowTarget(race)}
            className="grow"
          />
          <Button
            label={t('raceDetail.drawMyLine')}
            icon={isNarrowScreen ? undefined : Routing}
            variant="outline"
            size="medium"
            className="shrink grow"
            onPress={() => navigation.navigate('DrawLine', params)}
          />
        </View>
      )}
      <View className="flex-row flex-wrap gap-2">
        {reminderButton}
        {isOwner && (
          <Button
            label={t('raceDetail.manage')}
            icon={Setting4}
            variant="primary"
            className="grow"
            onPress={() => navigation.navigate('ConsoleRace', params)}
          />
        )}
        {isPublished && (
          <Button
            label={t('results.title')}
            icon={isNarrowScreen ? undefined : MedalStar}
            className="grow"
            onPress={() => navigation.navigate('Results', params)}
          />
        )}
      </View>
    </ScreenFooter>
  );
}
