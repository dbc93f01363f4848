import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {MapPanel} from '../../../components/map/MapPanel';

const MIN_BOTTOM_PADDING = 16;

/** A map panel whose content scrolls past the maximum height in `className`. */
export function NavigationPanel({
  className,
  children,
}: {
  className: string;
  children: ReactNode;
}): ReactNode {
  const paddingBottom = Math.max(
    MIN_BOTTOM_PADDING,
    useSafeAreaInsets().bottom + 2,
  );
  return (
    <MapPanel className={className}>
      <ScrollView alwaysBounceVertical={false}>
        <View className="gap-2.5 px-4 pt-5" style={{paddingBottom}}>
          {children}
        </View>
      </ScrollView>
    </MapPanel>
  );
}
