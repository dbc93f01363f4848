import {useQuery} from '@tanstack/react-query';
import {getPlatform} from '../../platform/appPlatform';
import {queryClient} from '../../services/queryClient';
import {showErrorToast} from '../../services/toast';
import {useIsSignedIn} from '../account/useUserId';

const QUERY_KEY = ['pushRegistration'];

function openNotificationSettings(): void {
  // A stale query is repeated when the user returns from Settings.
  void queryClient.invalidateQueries({
    queryKey: QUERY_KEY,
    refetchType: 'none',
  });
  getPlatform().permissions.openSettings().catch(showErrorToast);
}

/**
 * Registers for push once for each launch and account. The system asks for permission then,
 * so `isNeeded` must be true only when the user has something to be notified about.
 */
export function usePushRegistration(isNeeded: boolean): {
  isDenied: boolean;
  openNotificationSettings: () => void;
} {
  const {data: isAllowed} = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => getPlatform().push.register(),
    enabled: useIsSignedIn() && isNeeded,
    staleTime: Infinity,
    retry: false,
  });
  return {isDenied: isAllowed === false, openNotificationSettings};
}
