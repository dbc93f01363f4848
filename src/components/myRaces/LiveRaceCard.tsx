import type {ReactNode} from 'react';
import {useIsSignedIn} from '../../hooks/account/useUserId';
import {useLatestLiveRace} from '../../hooks/myRaces/useLatestLiveRace';
import {useMyRaces} from '../../hooks/myRaces/useMyRaces';
import type {MyRace} from '../../services/api/generated';
import {createEmptyMyRace} from '../../services/myRaceChanges';
import {QueryFallback, type QueryStatus} from '../feedback/QueryFallback';
import {Skeleton, SkeletonBlock} from '../feedback/Skeleton';
import {FeaturedRaceCard} from './FeaturedRaceCard';
import {InvitationCard} from './InvitationCard';

interface CardContentProps {
  query: QueryStatus;
  myRace: MyRace | undefined;
}

function CardContent({query, myRace}: CardContentProps): ReactNode {
  if (myRace) {
    return <FeaturedRaceCard myRace={myRace} />;
  }
  if (query.data !== undefined) {
    return <InvitationCard />;
  }
  return (
    <QueryFallback
      isCompact
      query={query}
      skeleton={
        <Skeleton>
          <SkeletonBlock className="h-[226px] rounded-large" />
        </Skeleton>
      }
    />
  );
}

function UserCard(): ReactNode {
  const {featuredRace, query} = useMyRaces();
  return <CardContent query={query} myRace={featuredRace} />;
}

function VisitorCard(): ReactNode {
  const {latestLiveRace, query} = useLatestLiveRace();
  return (
    <CardContent
      query={query}
      myRace={latestLiveRace && createEmptyMyRace(latestLiveRace)}
    />
  );
}

/** Home's top card. It makes one request. */
export function LiveRaceCard(): ReactNode {
  return useIsSignedIn() ? <UserCard /> : <VisitorCard />;
}
