import {useNavigation} from '@react-navigation/native';
import MedalStar from 'iconsax-react-nativejs/dist/esm/MedalStar';
import Routing from 'iconsax-react-nativejs/dist/esm/Routing';
import Setting4 from 'iconsax-react-nativejs/dist/esm/Setting4';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/buttons/Button';
import {useApprovedOrganizerId} from '../../../hooks/account/useUserId';
import type {Race} from '../../../services/api/generated';

export function ResultsButton({race}: {race: Race}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('results.title')}
      icon={MedalStar}
      className="grow"
      onPress={() => navigation.navigate('Results', {raceId: race.id})}
    />
  );
}

export function DrawLineButton({race}: {race: Race}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('raceDetail.drawMyLine')}
      icon={Routing}
      variant="outline"
      size="medium"
      className="grow"
      onPress={() => navigation.navigate('DrawLine', {raceId: race.id})}
    />
  );
}

/** Renders nothing for anyone but the race's organizer. */
export function ManageButton({race}: {race: Race}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    useApprovedOrganizerId() === race.organizerId && (
      <Button
        label={t('raceDetail.manage')}
        icon={Setting4}
        variant="primary"
        className="grow"
        onPress={() => navigation.navigate('ConsoleRace', {raceId: race.id})}
      />
    )
  );
}
