import type {ReactNode} from 'react';
import {View} from 'react-native';
import {QueryFallback} from '../../components/feedback/QueryFallback';
import {Skeleton, SkeletonBlock} from '../../components/feedback/Skeleton';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {StackHeader} from '../../components/layout/StackHeader';
import {useOrganizer} from '../../hooks/organizers/useOrganizer';
import type {ScreenProps} from '../screenProps';
import {OrganizerOverview} from './components/OrganizerOverview';

function OrganizerSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock className="h-36 w-full rounded-large" />
      <View className="flex-row items-center gap-3 px-1">
        <SkeletonBlock className="h-14 w-14 rounded-medium" />
        <SkeletonBlock className="h-6 w-3/5 rounded-full" />
      </View>
      <SkeletonBlock className="h-4 w-full rounded-full" />
      <SkeletonBlock className="h-4 w-4/5 rounded-full" />
      <SkeletonBlock className="h-12 w-full rounded-full" />
      <SkeletonBlock className="h-[102px] w-full rounded-large" />
    </Skeleton>
  );
}

export function OrganizerDetailScreen({
  route,
}: ScreenProps<'OrganizerDetail'>): ReactNode {
  const query = useOrganizer(route.params.organizerId);
  if (query.data) {
    return (
      <OrganizerOverview
        key={query.data.id}
        organizer={query.data}
        onRefresh={() => query.refetch()}
      />
    );
  }
  return (
    <Screen header={<StackHeader />}>
      <ScrollContent>
        <QueryFallback query={query} skeleton={<OrganizerSkeleton />} />
      </ScrollContent>
    </Screen>
  );
}
