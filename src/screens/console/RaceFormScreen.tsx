import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryFallback} from '../../components/feedback/QueryFallback';
import {RowSkeleton} from '../../components/feedback/Skeleton';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {StackHeader} from '../../components/layout/StackHeader';
import {useLiveRace} from '../../hooks/races/useLiveRace';
import type {ScreenProps} from '../screenProps';
import {RaceForm, type RaceFormProps} from './raceForm/RaceForm';

interface StoredRaceFormProps extends Pick<RaceFormProps, 'firstGroup'> {
  raceId: string;
}

function StoredRaceForm({raceId, firstGroup}: StoredRaceFormProps): ReactNode {
  const query = useLiveRace(raceId);
  if (query.data) {
    return <RaceForm race={query.data} firstGroup={firstGroup} />;
  }
  return (
    <ScrollContent>
      <QueryFallback query={query} skeleton={<RowSkeleton count={4} />} />
    </ScrollContent>
  );
}

export function RaceFormScreen({route}: ScreenProps<'RaceForm'>): ReactNode {
  const {t} = useTranslation();
  const {raceId, firstGroup} = route.params ?? {};
  return (
    <Screen
      header={
        <StackHeader
          title={t(raceId ? 'console.editRace' : 'console.newRace')}
        />
      }>
      {raceId ? (
        <StoredRaceForm raceId={raceId} firstGroup={firstGroup} />
      ) : (
        <RaceForm />
      )}
    </Screen>
  );
}
