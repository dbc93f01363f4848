import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Card} from '../../../components/base/Card';
import {
  QueryFallback,
  type QueryStatus,
} from '../../../components/feedback/QueryFallback';
import {Skeleton, SkeletonBlock} from '../../../components/feedback/Skeleton';
import {useIsSignedIn} from '../../../hooks/account/useUserId';
import {useMyRaces} from '../../../hooks/myRaces/useMyRaces';
import {useLatestLiveRace} from '../../../hooks/races/useLatestLiveRace';
import type {MyRace} from '../../../services/api/generated';
import {createEmptyMyRace} from '../../../services/myRaceChanges';
import {FeaturedRaceCard} from './FeaturedRaceCard';
import {InvitationCard} from './InvitationCard';

function CardSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Card className="h-[226px] justify-between p-4">
        <SkeletonBlock className="h-[26px] w-2/5 rounded-full" />
        <SkeletonBlock className="h-6 w-3/4 rounded-full" />
        <SkeletonBlock className="h-10 w-1/2 rounded-medium" />
        <View className="flex-row items-center justify-between">
          <SkeletonBlock className="h-8 w-1/2 rounded-full" />
          <SkeletonBlock className="h-11 w-24 rounded-full" />
        </View>
      </Card>
    </Skeleton>
  );
}

interface LiveRaceCardProps {
  /** False while Home shows one error for all of its sections. */
  hasFallback: boolean;
}

interface CardContentProps extends LiveRaceCardProps {
  query: QueryStatus;
  myRace: MyRace | undefined;
}

function CardContent({
  query,
  myRace,
  hasFallback,
}: CardContentProps): ReactNode {
  if (myRace) {
    return <FeaturedRaceCard myRace={myRace} />;
  }
  if (query.data !== undefined) {
    return <InvitationCard />;
  }
  return (
    hasFallback && (
      <QueryFallback isCompact query={query} skeleton={<CardSkeleton />} />
    )
  );
}

function UserCard(props: LiveRaceCardProps): ReactNode {
  const {featuredRace, query} = useMyRaces();
  return <CardContent {...props} query={query} myRace={featuredRace} />;
}

function VisitorCard(props: LiveRaceCardProps): ReactNode {
  const {latestLiveRace, query} = useLatestLiveRace();
  return (
    <CardContent
      {...props}
      query={query}
      myRace={latestLiveRace && createEmptyMyRace(latestLiveRace)}
    />
  );
}

/** Home's top card. It makes one request. */
export function LiveRaceCard(props: LiveRaceCardProps): ReactNode {
  return useIsSignedIn() ? <UserCard {...props} /> : <VisitorCard {...props} />;
}
