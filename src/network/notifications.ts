import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import type {Notification} from '../../domain/notifications/schemas';
import {MINUTE} from '../../domain/time';
import {useAppSelector, useAppStore} from '../shared/redux/hooks';
import {notificationsReceived} from '../shared/redux/notifications';
import {selectUser} from '../shared/redux/session';
import {useDevices} from '../shared/services/devices';
import {useApi, usePaginatedQuery} from './hooks';

const ROOT_KEY = 'notifications';
const INBOX_KEY = [ROOT_KEY, 'inbox'];

/** The first page and the unread count. Disabled without a session. */
export const useLatestNotifications = ({isPolling = false} = {}) => {
  const api = useApi();
  const userId = useAppSelector(selectUser)?.id;
  return useQuery({
    queryKey: [ROOT_KEY, 'latest', userId],
    queryFn: () => api.notifications.listNotifications({}),
    enabled: userId !== undefined,
    meta: {background: true},
    refetchOnWindowFocus: 'always',
    refetchInterval: isPolling && MINUTE,
  });
};

export const useUnreadCount = (): number =>
  useLatestNotifications().data?.unreadCount ?? 0;

export const useInbox = () => {
  const api = useApi();
  return usePaginatedQuery(INBOX_KEY, cursor =>
    api.notifications.listNotifications({cursor}),
  );
};

export const useMarkRead = () => {
  const api = useApi();
  const queryClient = useQueryClient();
  const {localNotifications} = useDevices();
  return useMutation({
    mutationFn: (id: string) =>
      Promise.all([
        api.notifications.markRead({id}),
        localNotifications.cancelDisplayed([id]),
      ]),
    meta: {background: true},
    onSuccess: () => queryClient.invalidateQueries({queryKey: [ROOT_KEY]}),
  });
};

/** A notification newer than `newestId` stays unread, since the user has not seen it. */
export const useMarkAllRead = () => {
  const api = useApi();
  const queryClient = useQueryClient();
  const {localNotifications} = useDevices();
  return useMutation({
    mutationFn: async (input: {newestId: string; loadedIds: string[]}) => {
      await api.notifications.markAllRead({newestId: input.newestId});
      await localNotifications.cancelDisplayed(input.loadedIds);
    },
    onSuccess: () => queryClient.invalidateQueries({queryKey: [ROOT_KEY]}),
  });
};

/** Displays undelivered notifications, given newest first, and then acknowledges them. Idempotent. */
export const useDeliverNotifications = () => {
  const api = useApi();
  const store = useAppStore();
  const queryClient = useQueryClient();
  const {localNotifications} = useDevices();

  // A notification reports a status change, so the inbox, its subject and Home's background queries are stale.
  const invalidateAffectedQueries = (newNotifications: Notification[]) => {
    void queryClient.invalidateQueries({queryKey: INBOX_KEY});
    void queryClient.invalidateQueries(
      {
        predicate: ({queryKey, observers}) =>
          queryKey[0] !== ROOT_KEY &&
          (observers.some(({options}) => options.meta?.background) ||
            newNotifications.some(({subject}) =>
              queryKey.includes(subject.id),
            )),
      },
      {cancelRefetch: false},
    );
  };

  return useMutation({
    mutationFn: async (undelivered: Notification[]) => {
      const {notifications, preferences} = store.getState();
      const ids = undelivered.map(({id}) => id);
      const newNotifications = undelivered
        .filter(
          ({id, read}) => !read && !notifications.receivedIds.includes(id),
        )
        .reverse();
      store.dispatch(notificationsReceived(ids));

      if (newNotifications.length > 0) {
        invalidateAffectedQueries(newNotifications);
      }
      if (preferences.notificationsOn) {
        // iOS rejects the call when permission is denied. The inbox still lists the notification.
        await Promise.allSettled(
          newNotifications.map(localNotifications.displayNotification),
        );
      }
      await api.notifications.markDelivered({ids});
    },
    meta: {background: true},
  });
};
