import {z} from 'zod';
import {
  byId,
  createListSchema,
  MAX_PAGE_ROWS,
  noContent,
  pageRequest,
  rowId,
  type EndpointGroup,
} from '../endpoint';
import {stopAtFirstInvalidElement} from '../validation';
import {notification} from './schemas';

export const notificationEndpoints = {
  listNotifications: {
    summary: 'The user’s notifications, newest first',
    method: 'get',
    path: '/notifications',
    access: 'visitor',
    input: pageRequest,
    output: createListSchema(notification).extend({unreadCount: z.int()}),
  },
  markRead: {
    summary: 'Mark one notification as read',
    method: 'post',
    path: '/notifications/:id/read',
    access: 'visitor',
    input: byId,
    ...noContent,
  },
  markAllRead: {
    summary: 'Mark `newestId` and every older notification as read',
    method: 'post',
    path: '/notifications/read',
    access: 'visitor',
    input: z.object({newestId: rowId}),
    ...noContent,
  },
  markDelivered: {
    summary: 'Acknowledge notifications, so that no phone displays them again',
    method: 'post',
    path: '/notifications/delivered',
    access: 'visitor',
    input: z.object({
      ids: stopAtFirstInvalidElement(z.array(rowId).max(MAX_PAGE_ROWS)),
    }),
    ...noContent,
  },
} as const satisfies EndpointGroup;
