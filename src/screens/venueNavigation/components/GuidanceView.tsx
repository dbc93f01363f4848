import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useKeepScreenAwake} from '../../../hooks/venueNavigation/useKeepScreenAwake';
import {stopNavigation} from '../../../store/venueNavigation/navigationController';
import {isStationary} from '../../../store/venueNavigation/navigationRules';
import type {NavigationSession} from '../../../store/venueNavigation/navigationSession';
import {GuidanceMap} from './GuidanceMap';
import {NavigationPanel} from './NavigationPanel';
import {SessionNotices} from './SessionNotices';
import {StationarySheet} from './StationarySheet';
import {TripSummary} from './TripSummary';

export function GuidanceView({
  session,
}: {
  session: NavigationSession;
}): ReactNode {
  const navigation = useNavigation();
  useKeepScreenAwake();

  function stopAndGoBack(): void {
    void stopNavigation();
    navigation.goBack();
  }

  return (
    <View className="flex-1 bg-overlay">
      <GuidanceMap session={session} />
      <NavigationPanel className="max-h-[46%]">
        <TripSummary session={session} onStop={stopAndGoBack} />
        <SessionNotices session={session} />
      </NavigationPanel>
      <StationarySheet isOpen={isStationary(session)} onStop={stopAndGoBack} />
    </View>
  );
}
