import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useContentBottomPadding} from '../../hooks/device/useBottomInsets';
import {useRefreshControl} from './useRefreshControl';

interface ScrollContentProps {
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

/** A screen's scrolling column, with the screen margin and the gap between cards. */
export function ScrollContent({
  onRefresh,
  children,
}: ScrollContentProps): ReactNode {
  const paddingBottom = useContentBottomPadding();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerClassName="grow">
      <View className="grow gap-2.5 px-4" style={{paddingBottom}}>
        {children}
      </View>
    </ScrollView>
  );
}
