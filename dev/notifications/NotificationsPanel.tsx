import {useQuery} from '@tanstack/react-query';
import {SECOND} from '../../domain/time';
import {localNotifications} from '../preview/devices/localNotifications';

const PERMISSIONS = ['undetermined', 'granted', 'denied'] as const;

const getSnapshot = () => {
  const {displayed, scheduled, permission} = localNotifications;
  return {displayed, scheduled, permission};
};

/** Shows the browser stand-in's notifications, as the phone's notification centre would. */
const NotificationsPanel = () => {
  const {displayed, scheduled, permission} = useQuery({
    queryKey: ['localNotifications'],
    queryFn: getSnapshot,
    initialData: getSnapshot,
    networkMode: 'always',
    refetchInterval: SECOND / 4,
  }).data;

  return (
    <section>
      <h2>Notification centre</h2>
      {displayed.length + scheduled.length === 0 && (
        <small>
          Empty. The app fetches notifications after sign-in, on returning to
          the foreground and once a minute.
        </small>
      )}
      <ul>
        {displayed.map(notification => (
          <li key={notification.id} className="controls">
            <span>
              {notification.title}
              <small>{notification.body}</small>
            </span>
            <button
              onClick={() =>
                localNotifications.pressNotification(notification)
              }>
              Open
            </button>
          </li>
        ))}
        {scheduled.map(notification => (
          <li key={notification.id} className="controls">
            <span>
              Scheduled: {notification.title}
              <small>{notification.body}</small>
            </span>
            <button
              onClick={() => localNotifications.triggerScheduled(notification)}>
              Trigger now
            </button>
          </li>
        ))}
      </ul>
      <div role="group" aria-label="permission" className="controls">
        <span>permission</span>
        {PERMISSIONS.map(value => (
          <button
            key={value}
            aria-pressed={permission === value}
            onClick={() => {
              localNotifications.permission = value;
            }}>
            {value}
          </button>
        ))}
      </div>
    </section>
  );
};

export default NotificationsPanel;
