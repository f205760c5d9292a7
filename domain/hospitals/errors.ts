import {AppError, createRateLimitError} from '../errors';
import {endOfRegionalDay, getSecondsUntil} from '../time';
import {
  MAX_ACTIVE_BOOKINGS,
  MAX_DAILY_EXPIRED_HOLDS,
  MAX_DAILY_LIMIT_ERRORS,
  MAX_WAITLIST_ENTRIES,
} from './limits';

export const createCancelDeadlineError = () =>
  new AppError(409, 'too_late_to_cancel', {
    en: 'This visit could be cancelled only until 18:00 the day before.',
    zh: '已过就诊前一天 18:00，无法取消。',
  });

export const createHoldEndedError = () =>
  new AppError(409, 'hold_ended', {
    en: 'This place is no longer held. Please book again.',
    zh: '该号源已不再保留，请重新预约。',
  });

const SLOT_REASONS = {
  slot_taken: {en: 'slot taken', zh: '该号源已被约满'},
  slot_closed: {en: 'This clinic has already ended.', zh: '该时段门诊已结束。'},
  slot_withdrawn: {
    en: 'The hospital no longer offers this clinic. Please choose another.',
    zh: '医院已不再开放该门诊，请选择其他号源。',
  },
  slot_not_open: {
    en: 'Slots open 7 days ahead. This one isn’t open yet.',
    zh: '号源提前 7 天开放，该号源尚未放号。',
  },
  slot_available: {
    en: 'A place has just come free, so you can book it now.',
    zh: '刚刚有了余号，可以直接预约。',
  },
  waitlist_closed: {
    en: 'The waitlist closed at 18:00 the day before.',
    zh: '候补已于就诊前一天 18:00 截止。',
  },
};

export const createSlotError = (code: keyof typeof SLOT_REASONS) =>
  new AppError(409, code, SLOT_REASONS[code]);

const LIMIT_REASONS = {
  department_limit: {
    en: 'This patient already has an appointment in this department that day.',
    zh: '该就诊人当天已预约过这个科室。',
  },
  active_limit: {
    en: `A patient can have at most ${MAX_ACTIVE_BOOKINGS} active bookings.`,
    zh: `每位就诊人最多同时有 ${MAX_ACTIVE_BOOKINGS} 个有效预约。`,
  },
  waitlist_limit: {
    en: `A patient can be on at most ${MAX_WAITLIST_ENTRIES} waitlists. Leave one first.`,
    zh: `每位就诊人最多同时候补 ${MAX_WAITLIST_ENTRIES} 个号源，请先退出一个。`,
  },
  booking_limit: {
    en: 'This patient has reached a booking limit. They can see their bookings in their own account.',
    zh: '该就诊人已达到预约上限，其本人可在自己的账号中查看。',
  },
};

export type LimitCode = keyof typeof LIMIT_REASONS;

export const createLimitError = (code: LimitCode) =>
  new AppError(422, code, LIMIT_REASONS[code]);

export const isLimitError = (error: unknown) =>
  error instanceof AppError && error.code in LIMIT_REASONS;

export const createDailyLimitError = (now: Date) =>
  createRateLimitError(
    {
      en: `After ${MAX_DAILY_EXPIRED_HOLDS} unpaid holds or ${MAX_DAILY_LIMIT_ERRORS} refused bookings in a day, booking waits until tomorrow.`,
      zh: `一天内 ${MAX_DAILY_EXPIRED_HOLDS} 次超时未支付或 ${MAX_DAILY_LIMIT_ERRORS} 次预约被拒后，需等到明天再预约。`,
    },
    getSecondsUntil(endOfRegionalDay(now), now),
  );

export const createAgeLimitError = (minAge: number, maxAge?: number) =>
  new AppError(
    422,
    'age_limit',
    maxAge === undefined
      ? {
          en: `This department sees patients aged ${minAge} and over.`,
          zh: `该科室仅接诊 ${minAge} 岁及以上的患者。`,
        }
      : {
          en: `This department sees patients aged ${minAge} to ${maxAge}.`,
          zh: `该科室仅接诊 ${minAge} 至 ${maxAge} 岁的患者。`,
        },
  );

const RESCHEDULE_ERRORS = {
  not_booked: {
    status: 409,
    en: 'Only a booked visit can move to another time.',
    zh: '只有已预约成功的就诊才能改约。',
  },
  too_late_to_reschedule: {
    status: 409,
    en: 'The time could be changed only until 18:00 the day before.',
    zh: '已过就诊前一天 18:00，无法改约。',
  },
  different_department: {
    status: 422,
    en: 'A booking can move only within its own department.',
    zh: '只能改约到同一科室。',
  },
  different_fee: {
    status: 422,
    en: 'That clinic has a different fee. To see that doctor, cancel and book again.',
    zh: '该门诊挂号费不同，如需更换请取消后重新预约。',
  },
};

export const createRescheduleError = (code: keyof typeof RESCHEDULE_ERRORS) => {
  const {status, ...reason} = RESCHEDULE_ERRORS[code];
  return new AppError(status, code, reason);
};
