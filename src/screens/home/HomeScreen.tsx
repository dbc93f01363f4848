import type {ReactNode} from 'react';
import {View} from 'react-native';
import {QueryFallback} from '../../components/feedback/QueryFallback';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {useLatestNews} from '../../hooks/news/useNews';
import {useRaces} from '../../hooks/races/useRaces';
import {invalidateOperations} from '../../services/queryClient';
import {HomeHeader} from './components/HomeHeader';
import {HomeShortcuts} from './components/HomeShortcuts';
import {LatestNews} from './components/LatestNews';
import {LiveRaceCard} from './components/LiveRaceCard';
import {UpcomingRaces} from './components/UpcomingRaces';

const RACE_COUNT = 10;
const NEWS_ITEM_COUNT = 4;

function refreshHome(): Promise<void> {
  return invalidateOperations(['listMyRaces', 'listRaces', 'listNews']);
}

export function HomeScreen(): ReactNode {
  const raceQuery = useRaces({status: 'upcoming', limit: RACE_COUNT});
  const newsQuery = useLatestNews(NEWS_ITEM_COUNT);
  const isServerUnreachable = [raceQuery, newsQuery].every(
    query => query.data === undefined && (query.isError || query.isPaused),
  );
  return (
    <Screen header={<HomeHeader />}>
      <ScrollContent onRefresh={refreshHome}>
        <LiveRaceCard hasFallback={!isServerUnreachable} />
        <View>
          <HomeShortcuts />
          {isServerUnreachable ? (
            <QueryFallback
              query={{
                data: undefined,
                error: raceQuery.error,
                fetchStatus: raceQuery.fetchStatus,
                refetch: refreshHome,
              }}
              skeleton={null}
            />
          ) : (
            <>
              <UpcomingRaces query={raceQuery} />
              <LatestNews query={newsQuery} />
            </>
          )}
        </View>
      </ScrollContent>
    </Screen>
  );
}
