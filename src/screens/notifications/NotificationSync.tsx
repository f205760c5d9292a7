import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';
import {
  useDeliverNotifications,
  useLatestNotifications,
  useMarkRead,
} from '../../network/notifications';
import {useRouter} from '../../routes/useRouter';
import {useAppSelector, useAppStore} from '../../shared/redux/hooks';
import {preferencesChanged} from '../../shared/redux/preferences';
import {selectUser} from '../../shared/redux/session';
import {useDevices} from '../../shared/services/devices';
import {getSubjectRoute} from './subjects';
import {useRequestNotificationPermission} from './useNotificationPermission';

/** Prompts once per installation, after the first sign-in. */
const usePermissionPrompt = () => {
  const dispatch = useDispatch();
  const requestPermission = useRequestNotificationPermission();
  const shouldPrompt = useAppSelector(
    state =>
      selectUser(state) !== undefined &&
      state.preferences.notificationsOn &&
      !state.preferences.notificationPermissionRequested,
  );

  useEffect(() => {
    if (shouldPrompt) {
      dispatch(preferencesChanged({notificationPermissionRequested: true}));
      requestPermission();
    }
  }, [shouldPrompt, dispatch, requestPermission]);
};

const useDelivery = () => {
  const {data, dataUpdatedAt} = useLatestNotifications({isPolling: true});
  const {mutate: deliverNotifications} = useDeliverNotifications();

  // `dataUpdatedAt` changes with every response, which retries a failed acknowledgement.
  useEffect(() => {
    const undelivered = data?.items.filter(({delivered}) => !delivered);
    if (undelivered?.length) {
      deliverNotifications(undelivered);
    }
  }, [data, dataUpdatedAt, deliverNotifications]);
};

const usePressHandler = () => {
  const {localNotifications} = useDevices();
  const router = useRouter();
  const {mutate: markRead} = useMarkRead();
  const [pressedId, setPressedId] = useState<string>();

  useEffect(
    () =>
      localNotifications.subscribeToPresses(({id, subject}) => {
        setPressedId(id);
        router.open(getSubjectRoute(subject));
      }),
    [localNotifications, router],
  );

  // Undefined until sign-in after a cold start, and always for a reminder, which has no server row.
  const unreadPressedId = useLatestNotifications().data?.items.find(
    ({id, read}) => id === pressedId && !read,
  )?.id;

  useEffect(() => {
    if (unreadPressedId) {
      markRead(unreadPressedId);
    }
  }, [unreadPressedId, markRead]);
};

/** The stored user outlives a cold start and an expired session, so reminders survive both. */
const useCancellationOnSignOut = () => {
  const {localNotifications} = useDevices();
  const store = useAppStore();

  useEffect(() => {
    let previousUserId = store.getState().resident.user?.id;
    return store.subscribe(() => {
      const userId = store.getState().resident.user?.id;
      if (previousUserId && userId !== previousUserId) {
        void localNotifications.cancelAll();
      }
      previousUserId = userId;
    });
  }, [localNotifications, store]);
};

/** Keeps the phone's notification centre in sync with the server. Renders nothing. */
const NotificationSync = () => {
  usePermissionPrompt();
  useDelivery();
  usePressHandler();
  useCancellationOnSignOut();
  return null;
};

export default NotificationSync;
