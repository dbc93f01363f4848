import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useKeepScreenAwake} from '../../../hooks/venueNavigation/useKeepScreenAwake';
import type {NavigationSession} from '../../../store/venueNavigation/navigationSession';
import {GuidanceMap} from './GuidanceMap';
import {NavigationPanel} from './NavigationPanel';
import {SessionNotices} from './SessionNotices';
import {TripSummary} from './TripSummary';

export function GuidanceView({
  session,
}: {
  session: NavigationSession;
}): ReactNode {
  useKeepScreenAwake();
  return (
    <View className="flex-1 bg-overlay">
      <GuidanceMap session={session} />
      <NavigationPanel className="max-h-[46%]">
        <TripSummary session={session} />
        <SessionNotices session={session} />
      </NavigationPanel>
    </View>
  );
}
