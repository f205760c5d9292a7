import type {LocalNotifications} from '../../../src/shared/services/localNotifications';

export const localNotifications: LocalNotifications = {
  async replaceScheduled() {},
};
