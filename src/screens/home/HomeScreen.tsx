import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {LatestNews} from '../../components/news/LatestNews';
import {invalidateOperations} from '../../services/queryClient';
import {HomeHeader} from './components/HomeHeader';
import {HomeShortcuts} from './components/HomeShortcuts';
import {LiveRaceCard} from './components/LiveRaceCard';
import {UpcomingRaces} from './components/UpcomingRaces';

function refreshHome(): Promise<void> {
  return invalidateOperations(['listMyRaces', 'listRaces', 'listNews']);
}

export function HomeScreen(): ReactNode {
  return (
    <Screen header={<HomeHeader />}>
      <ScrollContent onRefresh={refreshHome}>
        <LiveRaceCard />
        <View>
          <HomeShortcuts />
          <UpcomingRaces />
          <LatestNews />
        </View>
      </ScrollContent>
    </Screen>
  );
}
