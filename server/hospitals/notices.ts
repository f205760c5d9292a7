import type {Recipient, NotificationTemplate} from '../notifications/notifier';

export const bookerOf = (row: {id: string; user_id: string}): Recipient => ({
  userId: row.user_id,
  subject: {type: 'appointment', id: row.id},
});

export const NOTIFICATIONS = {
  booked: {
    kind: 'appointment_booked',
    title: {en: 'Appointment booked', zh: '预约成功'},
    body: {en: 'Your check-in code is ready.', zh: '签到码已生成，点击查看。'},
  },
  expired: {
    kind: 'hold_expired',
    title: {en: 'Your hold has expired', zh: '预约已超时'},
    body: {
      en: 'It wasn’t paid within 15 minutes, so the place was released.',
      zh: '15 分钟内未完成支付，号源已释放。',
    },
  },
  cancelledByPatient: {
    kind: 'appointment_cancelled',
    title: {en: 'Appointment cancelled', zh: '预约已取消'},
    body: {
      en: 'The person you booked for cancelled it. Anything you paid comes back to you.',
      zh: '就诊人本人已取消该预约，已付费用将原路退回。',
    },
  },
  attended: {
    kind: 'appointment_attended',
    title: {en: 'Appointment completed', zh: '预约已完成'},
    body: {en: 'Your check-in was recorded.', zh: '已记录您的签到。'},
  },
  missed: {
    kind: 'appointment_missed',
    title: {en: 'Appointment missed', zh: '预约未签到'},
    body: {
      en: 'No check-in was recorded for it.',
      zh: '没有查到该预约的签到记录。',
    },
  },
} satisfies Record<string, NotificationTemplate>;
