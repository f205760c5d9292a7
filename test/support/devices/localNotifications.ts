export {createFakeLocalNotifications} from '../../../dev/preview/devices/localNotifications';
