import {parseMobile} from '../account/mobile';
import {normalizeCode, REQUIRED, type ParseResult} from '../validation';
import type {BillType} from './schemas';

/** Normalises an account number. The value stays a string because leading zeros are significant. */
export const parseAccountNumber = (
  type: BillType,
  rawText: string,
): ParseResult => {
  const value = normalizeCode(rawText);
  if (!value) {
    return {errorMessage: REQUIRED};
  }
  if (type === 'mobile') {
    return parseMobile(value);
  }
  // Formats differ between utilities, so each utility decides whether the number exists.
  return /^[0-9A-Z]{1,32}$/.test(value)
    ? {value}
    : {
        errorMessage: {
          en: 'An account number has only digits and letters, 32 at most. Copy it from your bill.',
          zh: '户号只含数字和字母，最多 32 位，请对照账单填写。',
        },
      };
};

/** Groups the digits for display: `138 0000 0001` or `0571 8842 6610`. */
export const formatAccountNumber = (type: BillType, accountNo: string) =>
  type === 'mobile'
    ? accountNo.replace(/^(\d{3})(\d{4})/, '$1 $2 ')
    : accountNo.replace(/.{4}(?=.)/g, '$& ');
