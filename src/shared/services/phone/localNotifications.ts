import type {LocalNotifications} from '../localNotifications';

export const localNotifications: LocalNotifications = {
  async replaceScheduled() {},
};
