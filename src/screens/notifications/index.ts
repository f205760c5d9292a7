import {NOTIFICATIONS} from '../../routes/notifications';
import {defineScreen} from '../../routes/route';
import NotificationsScreen from './NotificationsScreen';

export const notificationScreens = [
  defineScreen(NOTIFICATIONS, NotificationsScreen),
];
