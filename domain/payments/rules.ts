import {AppError} from '../errors';
import {MINUTE, toRegionalDate, SECOND} from '../time';

export const PAYMENT_LIFETIME = 15 * MINUTE;
export const RESULT_POLL_INTERVAL = 3 * SECOND;
export const RESULT_TIMEOUT = 60 * SECOND;

export const formatReceiptNumber = (
  createdAt: Date,
  sequence: number,
): string =>
  `${toRegionalDate(createdAt).slice(2).replace(/-/g, '')}-${String(sequence).padStart(6, '0')}`;

export const createPaymentInProgressError = () =>
  new AppError(409, 'payment_in_progress', {
    en: 'Someone else is paying this right now. Please check again in a few minutes.',
    zh: '其他人正在为此缴费，请几分钟后再查看。',
  });

export const createNothingToPayError = () =>
  new AppError(422, 'nothing_to_pay', {
    en: 'There is nothing to pay.',
    zh: '无需支付。',
  });

export const createAlreadyPaidError = () =>
  new AppError(409, 'already_paid', {
    en: 'This has already been paid.',
    zh: '该费用已支付。',
  });
