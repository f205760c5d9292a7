export const notifications = {
  title: 'Notifications',
  titleWithUnread: 'Notifications, {{unreadCount}} unread',
  channelName: 'Updates and reminders',
  unread: 'New',
  markAllRead: 'Mark all as read',
  yesterday: 'Yesterday',
  empty: 'No notifications yet',
  emptyHelp:
    'When an application, appointment or payment changes, you’ll see it here.',
  settings: {
    alerts: 'Alerts on this phone',
    alertsOn: 'Decisions, refunds and visit reminders',
    alertsOff: 'No alerts or visit reminders. Updates still reach your inbox.',
    blocked:
      'Your phone is blocking alerts from this app, so you could miss a visit reminder.',
    allow: 'Allow alerts',
  },
};
