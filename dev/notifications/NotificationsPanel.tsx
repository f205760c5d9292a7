const NotificationsPanel = () => null;

export default NotificationsPanel;
