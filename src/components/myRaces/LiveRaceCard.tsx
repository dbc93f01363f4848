import type {ReactNode} from 'react';
import {useIsSignedIn} from '../../hooks/account/useUserId';
import {useLatestLiveRace} from '../../hooks/myRaces/useLatestLiveRace';
import {useMyRaces} from '../../hooks/myRaces/useMyRaces';
import type {MyRace, Race} from '../../services/api/generated';
import {createEmptyMyRace, isRaceActive} from '../../services/myRaceChanges';
import {Card} from '../base/Card';
import {QueryFallback, type QueryStatus} from '../feedback/QueryFallback';
import {Skeleton, SkeletonBlock} from '../feedback/Skeleton';
import {FeaturedRaceCard} from './FeaturedRaceCard';
import {InvitationCard} from './InvitationCard';

/** Prefers a race with the user's pigeons, then any live race, then the next followed race. */
function selectFeaturedRace(
  myRaces: MyRace[],
  latestLiveRace: Race | undefined,
): MyRace | undefined {
  const activeRaces = myRaces.filter(({race}) => isRaceActive(race));
  return (
    activeRaces.find(({entryCount}) => entryCount > 0) ??
    activeRaces.find(({race}) => race.status === 'live') ??
    (latestLiveRace && createEmptyMyRace(latestLiveRace)) ??
    activeRaces[0]
  );
}

function CardContent({
  query,
  myRace,
}: {
  query: QueryStatus;
  myRace: MyRace | undefined;
}): ReactNode {
  if (myRace) {
    return <FeaturedRaceCard myRace={myRace} />;
  }
  if (query.data !== undefined) {
    return <InvitationCard />;
  }
  return (
    <Card>
      <QueryFallback
        query={query}
        skeleton={
          <Skeleton>
            <SkeletonBlock className="h-[230px] rounded-large" />
          </Skeleton>
        }
      />
    </Card>
  );
}

function UserCard(): ReactNode {
  const {myRaces, latestLiveRace, query} = useMyRaces();
  return (
    <CardContent
      query={query}
      myRace={selectFeaturedRace(myRaces, latestLiveRace)}
    />
  );
}

function VisitorCard(): ReactNode {
  const {latestLiveRace, query} = useLatestLiveRace();
  return (
    <CardContent
      query={query}
      myRace={selectFeaturedRace([], latestLiveRace)}
    />
  );
}

/** Home's top card. It makes one request. */
export function LiveRaceCard(): ReactNode {
  return useIsSignedIn() ? <UserCard /> : <VisitorCard />;
}
