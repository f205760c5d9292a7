import {AppError, createValidationError} from '../errors';
import type {LocalizedText} from '../language';
import {formatMoney} from '../money';
import {parseInput} from '../validation';
import {
  createAccountFormSchema,
  type BillType,
  type NewBillAccount,
} from './schemas';

export const MAX_BILL_ACCOUNTS = 20;
export const TOP_UP_AMOUNTS_FEN = [3000, 5000, 10_000, 20_000];

export const NO_BALANCE_DUE: LocalizedText = {
  en: 'no balance due',
  zh: '暂无欠费',
};

export const parseNewAccount = (request: NewBillAccount): NewBillAccount => ({
  type: request.type,
  ...parseInput(createAccountFormSchema(request.type), request),
});

export const createUnknownAccountError = () =>
  new AppError(422, 'unknown_account', {
    en: 'The provider has no account with this number. Please check it.',
    zh: '收费单位查不到这个号码，请核对后再试。',
  });

export const requireAccountCapacity = (savedCount: number): void => {
  if (savedCount >= MAX_BILL_ACCOUNTS) {
    throw new AppError(422, 'bill_account_limit', {
      en: `You can save up to ${MAX_BILL_ACCOUNTS} bill accounts. Remove one first.`,
      zh: `最多可保存 ${MAX_BILL_ACCOUNTS} 个缴费账户，请先删除一个。`,
    });
  }
};

const getTopUpAmount = (requestedFen = 0) => {
  if (!TOP_UP_AMOUNTS_FEN.includes(requestedFen)) {
    throw createValidationError({
      amountFen: {
        en: 'Choose a top-up of ¥30, ¥50, ¥100 or ¥200.',
        zh: '请选择 30、50、100 或 200 元的充值金额。',
      },
    });
  }
  return requestedFen;
};

/** Returns the amount to charge. `requestedFen` is the selected top-up, or the amount due that the client displayed. */
export const getPayableAmount = (
  type: BillType,
  dueFen: number,
  requestedFen?: number,
): number => {
  if (type === 'mobile') {
    return getTopUpAmount(requestedFen);
  }
  if (dueFen <= 0) {
    throw new AppError(422, 'no_balance_due', NO_BALANCE_DUE);
  }
  if (requestedFen !== undefined && requestedFen !== dueFen) {
    const amount = formatMoney(dueFen);
    throw new AppError(409, 'amount_changed', {
      en: `The amount due has changed to ${amount}. Please check the bill and confirm again.`,
      zh: `应缴金额已变为 ${amount}，请核对账单后重新确认。`,
    });
  }
  return dueFen;
};
