import {formatDate} from '../../domain/dateFormats';
import type {LocalDate} from '../../domain/time';
import type {NotificationTemplate, Recipient} from '../notifications/notifier';

interface OwnedRow {
  id: string;
  user_id: string;
}

export const toAppointmentRecipient = (row: OwnedRow): Recipient => ({
  userId: row.user_id,
  subject: {type: 'appointment', id: row.id},
});

export const toWaitlistRecipient = (row: OwnedRow): Recipient => ({
  userId: row.user_id,
  subject: {type: 'waitlist', id: row.id},
});

export const NOTIFICATIONS = {
  booked: {
    kind: 'appointment_booked',
    title: {en: 'Appointment booked', zh: '预约成功'},
    body: {en: 'Your check-in code is ready.', zh: '签到码已生成，点击查看。'},
  },
  holdExpired: {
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
  rescheduledByPatient: {
    kind: 'appointment_rescheduled',
    title: {en: 'Appointment time changed', zh: '预约时间已更改'},
    body: {
      en: 'The person you booked for moved it to another time.',
      zh: '就诊人本人已将该预约改到其他时间。',
    },
  },
  clinicChanged: {
    kind: 'clinic_changed',
    title: {en: 'Your appointment has changed', zh: '门诊安排有变'},
    body: {
      en: 'The hospital changed the doctor or hours of your appointment. You keep your place. Open Linban for the details.',
      zh: '医院调整了您所预约门诊的医生或时间，预约仍然有效，请打开邻办查看。',
    },
    bySms: true,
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
  offerExpired: {
    kind: 'waitlist_offer_expired',
    title: {en: 'Your offer has passed on', zh: '候补号源已超时'},
    body: {
      en: 'It wasn’t accepted in time, so the place was released. Nothing was charged.',
      zh: '未在时限内确认，号源已释放，未产生费用。',
    },
  },
  waitlistClosed: {
    kind: 'waitlist_closed',
    title: {en: 'The waitlist has closed', zh: '候补已截止'},
    body: {
      en: 'The waitlist closed before a place could be offered to you. Nothing was charged. Open Linban to find another time.',
      zh: '候补已截止，未能为您候补到号源，未产生费用。请打开邻办选择其他时间。',
    },
    bySms: true,
  },
} satisfies Record<string, NotificationTemplate>;

export const createOfferNotification = (
  expiresAt: Date,
): NotificationTemplate => ({
  kind: 'waitlist_offer',
  title: {en: 'A place is free for you', zh: '候补到号源了'},
  body: {
    en: `A place on your waitlist is kept for you until ${formatDate(expiresAt, 'moment', 'en')}. Open Linban to accept it.`,
    zh: `您候补的号源已为您保留至 ${formatDate(expiresAt, 'moment', 'zh')}，请打开邻办确认。`,
  },
  bySms: true,
});

export const createStopNotifications = (date: LocalDate) => {
  const title = {en: 'Cancelled by the hospital', zh: '医院停诊通知'};
  const day = {
    en: formatDate(date, 'day', 'en'),
    zh: formatDate(date, 'day', 'zh'),
  };
  return {
    appointment: {
      kind: 'clinic_cancelled',
      title,
      body: {
        en: `The hospital cancelled your appointment on ${day.en}. Any fee paid is refunded. Open Linban to find another time.`,
        zh: `您预约的 ${day.zh} 门诊已停诊，已付费用将原路退回。请打开邻办改约其他号源。`,
      },
      bySms: true,
    },
    waitlist: {
      kind: 'waitlist_cancelled',
      title,
      body: {
        en: `The hospital cancelled the clinic on ${day.en} that you were waiting for. Open Linban to find another time.`,
        zh: `您候补的 ${day.zh} 门诊已停诊，请打开邻办选择其他号源。`,
      },
      bySms: true,
    },
  } satisfies Record<string, NotificationTemplate>;
};
