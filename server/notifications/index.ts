import {requireFound} from '../../domain/errors';
import {notificationEndpoints} from '../../domain/notifications/endpoints';
import {paginateNewestFirst} from '../db/pagination';
import type {Services} from '../services';
import {
  queryUserNotifications,
  toNotification,
  type NotificationRow,
} from './rows';

export const mountNotifications = ({api, db, privacy}: Services) => {
  const queryUnread = (userId: string) =>
    queryUserNotifications(db, userId).where({read: false});

  const getNotificationRow = async (userId: string, id: string) =>
    requireFound(await queryUserNotifications(db, userId).where({id}).first());

  api.addRoute(
    notificationEndpoints.listNotifications,
    async (pageRequest, {resident, language}) => {
      const [page, unread] = await Promise.all([
        paginateNewestFirst(
          queryUserNotifications(db, resident.id),
          pageRequest,
          (row: NotificationRow) => toNotification(row, language),
        ),
        queryUnread(resident.id).count().first(),
      ]);
      return {...page, unreadCount: Number(unread?.count)};
    },
  );

  api.addRoute(notificationEndpoints.markRead, async ({id}, {resident}) => {
    await getNotificationRow(resident.id, id);
    await queryUnread(resident.id).where({id}).update({read: true});
  });

  api.addRoute(
    notificationEndpoints.markAllRead,
    async ({newestId}, {resident}) => {
      const {sequence} = await getNotificationRow(resident.id, newestId);
      await queryUnread(resident.id)
        .where('sequence', '<=', sequence)
        .update({read: true});
    },
  );

  api.addRoute(
    notificationEndpoints.markDelivered,
    async ({ids}, {resident}) => {
      await queryUserNotifications(db, resident.id)
        .whereIn('id', ids)
        .update({delivered: true});
    },
  );

  privacy.registerHandler({
    async export({id}, language) {
      const rows = await queryUserNotifications(db, id).orderBy('sequence');
      return {notifications: rows.map(row => toNotification(row, language))};
    },
  });
};
