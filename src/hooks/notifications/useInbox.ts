import {useIsFocused} from '@react-navigation/native';
import {
  useInfiniteQuery,
  useMutation,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import {useEffect, useMemo, useState, useSyncExternalStore} from 'react';
import {getPlatform} from '../../platform/appPlatform';
import type {Unsubscribe} from '../../platform/device';
import {
  markNotificationsRead,
  type InboxNotification,
} from '../../services/api/generated';
import {listMyNotificationsInfiniteOptions} from '../../services/api/generated/@tanstack/react-query.gen';
import {CURSOR_PAGING, selectItems} from '../../services/api/paging';
import {invalidateOperations} from '../../services/queryClient';
import {useIsOnline} from '../device/useIsOnline';

function subscribeToAppState(listener: () => void): Unsubscribe {
  return getPlatform().appState.subscribe(listener);
}

function useNotificationsQuery(): UseInfiniteQueryResult<InboxNotification[]> {
  return useInfiniteQuery({
    ...listMyNotificationsInfiniteOptions(),
    ...CURSOR_PAGING,
    select: selectItems,
  });
}

/** Marks the notifications up to `createdAt` as read, once the user can see the screen and is online. */
function useReadMarker(createdAt: string | undefined): void {
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const isForeground = useSyncExternalStore(subscribeToAppState, () =>
    getPlatform().appState.isForeground(),
  );
  const {mutate: saveReadMarker} = useMutation({
    mutationFn: (body: {createdAt: string}) => markNotificationsRead({body}),
    onSuccess: () =>
      invalidateOperations(['listMyNotifications', 'listMyRaces']),
  });
  const canMarkRead = isOnline && isFocused && isForeground;
  useEffect(() => {
    if (canMarkRead && createdAt) {
      saveReadMarker({createdAt});
    }
  }, [canMarkRead, createdAt, saveReadMarker]);
}

/** Opening the inbox reads its notifications. Those that were unread keep `isRead` false until it closes. */
export function useInbox(): {
  notifications: InboxNotification[] | undefined;
  query: UseInfiniteQueryResult;
} {
  const query = useNotificationsQuery();
  const unreadNotifications = query.data?.filter(({isRead}) => !isRead) ?? [];
  useReadMarker(unreadNotifications[0]?.createdAt);

  const [highlightedIds, setHighlightedIds] = useState<string[]>([]);
  const addedIds = unreadNotifications
    .map(({id}) => id)
    .filter(id => !highlightedIds.includes(id));
  if (addedIds.length > 0) {
    setHighlightedIds([...highlightedIds, ...addedIds]);
  }
  const notifications = useMemo(
    () =>
      query.data?.map(notification => ({
        ...notification,
        isRead: !highlightedIds.includes(notification.id),
      })),
    [query.data, highlightedIds],
  );
  return {notifications, query};
}
