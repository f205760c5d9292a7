import {localDate, type LocalDate} from '../time';
import {
  normalizeCode,
  createFieldSchema,
  type ParseResult,
} from '../validation';

const WEIGHTS = [7, 9, 10, 5, 8, 4, 2, 1, 6, 3, 7, 9, 10, 5, 8, 4, 2];

export const computeCheckDigit = (digits: string): string =>
  '10X98765432'.charAt(
    WEIGHTS.reduce((sum, weight, at) => sum + weight * Number(digits[at]), 0) %
      11,
  );

export const getBirthDate = (idNumber: string): LocalDate =>
  `${idNumber.slice(6, 10)}-${idNumber.slice(10, 12)}-${idNumber.slice(12, 14)}`;

/** The district is not checked: cards outlive the districts that issued them. */
export const parseIdNumber = (
  rawText: string,
  today?: LocalDate,
): ParseResult => {
  const value = normalizeCode(rawText).replace(/×$/, 'X');
  if (!/^\d{17}[\dX]$/.test(value)) {
    return {
      errorMessage: {
        en: 'An ID number has 18 characters: 17 digits, then a digit or X.',
        zh: '身份证号为 18 位：17 位数字，加一位数字或 X。',
      },
    };
  }
  const birthDate = getBirthDate(value);
  if (!localDate.safeParse(birthDate).success || birthDate < '1880') {
    return {
      errorMessage: {
        en: 'The birth date in this ID number is not a real date.',
        zh: '身份证号中的出生日期不存在。',
      },
    };
  }
  if (today && birthDate > today) {
    return {
      errorMessage: {
        en: 'The birth date in this ID number is in the future.',
        zh: '身份证号中的出生日期晚于今天。',
      },
    };
  }
  if (!value.endsWith(computeCheckDigit(value))) {
    return {
      errorMessage: {
        en: 'The check digit doesn’t match. Compare the number with the card.',
        zh: '校验位不符，请对照身份证检查号码。',
      },
    };
  }
  return {value};
};

/** A future birth date is caught only by whoever holds a clock and passes `today`. */
export const idNumberField = (today?: LocalDate) =>
  createFieldSchema(rawText => parseIdNumber(rawText, today));

export const maskIdNumber = (idNumber: string): string =>
  `${idNumber.slice(0, 3)}${'*'.repeat(11)}${idNumber.slice(-4)}`;
