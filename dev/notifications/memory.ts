import {requireFound} from '../../domain/errors';
import type {notificationEndpoints} from '../../domain/notifications/endpoints';
import type {Handlers, Memory, MemoryUser} from '../memory/memory';

export const createMemoryNotifications = (
  memory: Memory,
): Handlers<typeof notificationEndpoints> => {
  const deliveredIds = new Set<string>();

  const getInbox = (user: MemoryUser) =>
    memory.notifications.filter(({userId}) => userId === user.id);

  const getEntry = (user: MemoryUser, id: string) =>
    requireFound(getInbox(user).find(entry => entry.id === id));

  return {
    listNotifications: ({cursor, limit}, {user, language}) => {
      const inbox = getInbox(user);
      const startIndex = cursor ? inbox.indexOf(getEntry(user, cursor)) : 0;
      return {
        items: inbox.slice(startIndex, startIndex + limit).map(entry => ({
          ...entry,
          title: entry.title[language],
          body: entry.body[language],
          delivered: deliveredIds.has(entry.id),
        })),
        nextCursor: inbox[startIndex + limit]?.id,
        unreadCount: inbox.filter(({read}) => !read).length,
      };
    },

    markRead: ({id}, {user}) => {
      getEntry(user, id).read = true;
    },

    markAllRead: ({newestId}, {user}) => {
      const inbox = getInbox(user);
      const startIndex = inbox.indexOf(getEntry(user, newestId));
      for (const entry of inbox.slice(startIndex)) {
        entry.read = true;
      }
    },

    markDelivered: ({ids}, {user}) => {
      getInbox(user)
        .filter(({id}) => ids.includes(id))
        .forEach(({id}) => deliveredIds.add(id));
    },
  };
};
