import {useState, type ReactElement} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';
import {useIsOnline} from '../../hooks/device/useIsOnline';
import {useTheme} from '../../hooks/theme/useTheme';
import {refetchOrThrow} from '../../services/queryClient';
import {showErrorToast} from '../../services/toast';

/** Returns a pull-to-refresh control whose spinner follows the user's pull, not background refetches. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const {colors} = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) {
    return undefined;
  }
  return (
    <RefreshControl
      // Offline, a refetch stays paused until the connection returns.
      refreshing={isRefreshing && isOnline}
      tintColor={colors.secondary}
      colors={[colors.secondary]}
      progressBackgroundColor={colors.surfaceRaised}
      onRefresh={() => {
        setIsRefreshing(true);
        refetchOrThrow(onRefresh)
          .catch(showErrorToast)
          .finally(() => setIsRefreshing(false));
      }}
    />
  );
}
