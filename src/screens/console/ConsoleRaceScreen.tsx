import {useNavigation} from '@react-navigation/native';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/buttons/IconButton';
import {QueryFallback} from '../../components/feedback/QueryFallback';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {StackHeader} from '../../components/layout/StackHeader';
import {useApprovedOrganizerId} from '../../hooks/account/useUserId';
import {useLiveRace} from '../../hooks/races/useLiveRace';
import type {Race} from '../../services/api/generated';
import {isRaceReleased} from '../../services/raceState';
import {NotFoundScreen} from '../notFound/NotFoundScreen';
import type {ScreenProps} from '../screenProps';
import {ImportCard} from './components/ImportCard';
import {PostponeCard} from './components/PostponeCard';
import {PostponeSheet} from './components/PostponeSheet';
import {RaceActions} from './components/RaceActions';
import {RaceLinks} from './components/RaceLinks';
import {RaceStatusCard, RaceStatusSkeleton} from './components/RaceStatusCard';
import {ReleaseCard} from './components/ReleaseCard';
import {ManualArrivalCard} from './manualArrival/ManualArrivalCard';

/** Orders the cards by what the organizer does next in the race's status. */
function RaceCards({
  race,
  onPostpone,
}: {
  race: Race;
  onPostpone: () => void;
}): ReactNode {
  if (isRaceReleased(race)) {
    return (
      <>
        <RaceStatusCard race={race} />
        <ImportCard race={race} target="results" />
        <ManualArrivalCard race={race} />
        {race.status === 'live' && race.arrivalCount === 0 && (
          <PostponeCard onPostpone={onPostpone} />
        )}
        <RaceLinks race={race} />
        <ImportCard race={race} target="entries" />
        <ReleaseCard race={race} />
      </>
    );
  }
  return (
    <>
      <RaceStatusCard race={race} />
      <ReleaseCard race={race} />
      {race.status !== 'cancelled' && (
        <ImportCard race={race} target="entries" />
      )}
      <RaceLinks race={race} />
    </>
  );
}

export function ConsoleRaceScreen({
  route,
}: ScreenProps<'ConsoleRace'>): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {raceId} = route.params;
  const organizerId = useApprovedOrganizerId();
  const query = useLiveRace(raceId);
  const [isPostponing, setIsPostponing] = useState(false);
  const race = query.data;
  if (race && race.organizerId !== organizerId) {
    return <NotFoundScreen />;
  }
  const editButton = race && race.status !== 'cancelled' && (
    <IconButton
      icon={Edit2}
      label={t('console.editRace')}
      onPress={() => navigation.navigate('RaceForm', {raceId})}
    />
  );
  return (
    <Screen
      header={
        <StackHeader
          title={race?.name}
          subtitle={t('me.organizerConsole')}
          action={editButton}
        />
      }>
      <ScrollContent onRefresh={() => query.refetch()}>
        {race ? (
          <RaceCards race={race} onPostpone={() => setIsPostponing(true)} />
        ) : (
          <QueryFallback query={query} skeleton={<RaceStatusSkeleton />} />
        )}
      </ScrollContent>
      {race && (
        <>
          <RaceActions race={race} onPostpone={() => setIsPostponing(true)} />
          <PostponeSheet
            race={race}
            isOpen={isPostponing}
            onClose={() => setIsPostponing(false)}
          />
        </>
      )}
    </Screen>
  );
}
