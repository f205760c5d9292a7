import type * as en from '../en';
import type {Translation} from '../translation';

export const notifications: Translation<typeof en.notifications> = {
  title: '消息通知',
  titleWithUnread: '消息通知，{{unreadCount}} 条未读',
  channelName: '进度通知与提醒',
  unread: '未读',
  markAllRead: '全部标为已读',
  yesterday: '昨天',
  empty: '暂无消息',
  emptyHelp: '办事、挂号或缴费有了新进展，会在这里告诉您。',
  settings: {
    alerts: '手机提醒',
    alertsOn: '办理结果、退款到账和就诊提醒',
    alertsOff: '不再弹出通知和就诊提醒，消息仍可在应用内查看。',
    blocked: '手机尚未允许本应用发送通知，您可能会错过就诊提醒。',
    allow: '允许通知',
  },
};
