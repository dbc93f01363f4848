import type {ReactNode} from 'react';
import {View} from 'react-native';
import {MapHeader} from '../../../components/map/MapHeader';
import {MapPanel} from '../../../components/map/MapPanel';

interface RaceDetailLayoutProps {
  map?: ReactNode;
  headerAction?: ReactNode;
  children: ReactNode;
}

export function RaceDetailLayout({
  map,
  headerAction,
  children,
}: RaceDetailLayoutProps): ReactNode {
  return (
    <View className="flex-1 bg-overlay">
      <View className="h-[46%]">{map}</View>
      <MapHeader action={headerAction} />
      <MapPanel className="flex-1">{children}</MapPanel>
    </View>
  );
}
