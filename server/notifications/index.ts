import type {Services} from '../services';

export const mountNotifications = (_services: Services) => {};
