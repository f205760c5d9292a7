import {defineRoute} from './route';

export const NOTIFICATIONS = defineRoute('Notifications', 'visitor');
