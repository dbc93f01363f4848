import type {ReactNode} from 'react';
import {QueryFallback} from '../../components/feedback/QueryFallback';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {StackHeader} from '../../components/layout/StackHeader';
import {useLiveRace} from '../../hooks/races/useLiveRace';
import type {ScreenProps} from '../screenProps';
import {RaceDetailContent} from './components/RaceDetailContent';
import {RaceDetailSkeleton} from './components/RaceDetailSkeleton';

export function RaceDetailScreen({
  route,
}: ScreenProps<'RaceDetail'>): ReactNode {
  const query = useLiveRace(route.params.raceId);
  if (query.data) {
    return <RaceDetailContent race={query.data} refetchRace={query.refetch} />;
  }
  if (query.isLoading) {
    return <RaceDetailSkeleton />;
  }
  return (
    <Screen header={<StackHeader />}>
      <ScrollContent>
        <QueryFallback query={query} skeleton={null} />
      </ScrollContent>
    </Screen>
  );
}
