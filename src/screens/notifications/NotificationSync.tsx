const NotificationSync = () => null;

export default NotificationSync;
