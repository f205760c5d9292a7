import type {notificationEndpoints} from '../../domain/notifications/endpoints';
import type {Handlers, Memory} from '../memory/memory';

export const createMemoryNotifications = (
  _memory: Memory,
): Handlers<typeof notificationEndpoints> => ({});
