import {useEffect} from 'react';
import {getPlatform} from '../../platform/appPlatform';
import {startQueryCachePersistence} from '../../services/queryCachePersistence';
import {connectSocket} from '../../services/socket';
import {startActionReplay} from '../../store/actionQueue/replayActions';
import {getToken} from '../../store/sessionStore';
import {useIsOnline} from '../device/useIsOnline';
import {useAccountQuery} from './useAccountQuery';
import {useUserId} from './useUserId';

/** Runs the services that restart when the signed-in account changes. */
export function useSessionServices(): void {
  const userId = useUserId();
  const isOnline = useIsOnline();
  useAccountQuery();
  useEffect(
    () => getPlatform().crashReporter.setUserId(userId ?? null),
    [userId],
  );
  useEffect(() => startQueryCachePersistence(userId), [userId]);
  useEffect(() => (userId ? startActionReplay() : undefined), [userId]);
  useEffect(
    () => (isOnline ? connectSocket(getToken()) : undefined),
    [userId, isOnline],
  );
}
