import {parseIdNumber} from '../account/idNumber';
import {parseMobile} from '../account/mobile';
import type {LocalizedText} from '../language';
import {localDate, type LocalDate} from '../time';
import {
  createTextSchema,
  getIssueMessage,
  parseText,
  stripInvisibleCharacters,
  type ParseResult,
} from '../validation';
import type {Answer, FieldRules} from './formSchema';
import {REDACTED_ID_NUMBER} from './redaction';

const DEFAULT_MAX_LENGTHS = {text: 100, long_text: 1000};

/** Built once, because constructing a schema is too slow for every key press. */
const storableText = createTextSchema(Infinity);

export const CHOICE_REQUIRED: LocalizedText = {
  en: 'Please choose from the options.',
  zh: '请从选项中选择。',
};

const createFailure = (en: string, zh: string) => ({errorMessage: {en, zh}});

/** A Chinese keyboard types full-width digits, and `。` for a dot. */
const toHalfWidth = (rawText: string) =>
  stripInvisibleCharacters(rawText)
    .normalize('NFKC')
    .replace(/。/g, '.')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .trim();

const parseFreeText = (rawText: string, maxLength: number): ParseResult => {
  if (rawText.includes(REDACTED_ID_NUMBER)) {
    return createFailure(
      'Type the ID number again in place of the asterisks. It isn’t kept on this phone.',
      '身份证号不会保存在手机上，请在星号处重新输入。',
    );
  }
  const issue = storableText.safeParse(rawText).error?.issues[0];
  return issue
    ? {errorMessage: getIssueMessage(issue)}
    : parseText(rawText, maxLength);
};

const parseNumber = (
  rawText: string,
  {min = -Infinity, max = Infinity, decimals = 0}: FieldRules,
): ParseResult<number> => {
  const text = toHalfWidth(rawText);
  // A comma only groups thousands: `1,5` could mean 1.5 or 15.
  if (!/^-?(\d{1,12}|[1-9]\d{0,2}([, ]\d{3}){1,3})(\.\d*)?$/.test(text)) {
    return createFailure(
      'Enter a number in digits, with no unit.',
      '请只填写数字，不要带单位。',
    );
  }
  const fraction = text.split('.')[1] ?? '';
  if (/[1-9]/.test(fraction.slice(decimals))) {
    return decimals === 0
      ? createFailure('Enter a whole number.', '请填写整数。')
      : createFailure(
          `Use at most ${decimals} decimal ${decimals === 1 ? 'place' : 'places'}.`,
          `最多保留 ${decimals} 位小数。`,
        );
  }
  const value = Number(text.replace(/[, ]/g, ''));
  if (value < min) {
    return createFailure(`Enter ${min} or more.`, `不能小于 ${min}。`);
  }
  return value > max
    ? createFailure(`Enter ${max} or less.`, `不能大于 ${max}。`)
    : {value};
};

const parseDate = (
  rawText: string,
  {dateRange}: FieldRules,
  today: LocalDate,
): ParseResult => {
  const text = toHalfWidth(rawText).replace(/\s+/g, ' ');
  const [, year, month = '', day = ''] =
    /^(\d{4})(\d{2})(\d{2})$/.exec(text) ??
    /^(\d{4}) ?[-/.年 ] ?(\d{1,2}) ?[-/.月 ] ?(\d{1,2}) ?[日号]?$/.exec(text) ??
    [];
  if (!year) {
    return createFailure(
      'Enter year, month and day, like 20270107.',
      '请按年月日填写，例如 20270107。',
    );
  }
  const value = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  if (!localDate.safeParse(value).success || year < '1880') {
    return createFailure('That date doesn’t exist.', '该日期不存在。');
  }
  if (dateRange === 'past' && value > today) {
    return createFailure('This can’t be after today.', '不能晚于今天。');
  }
  return dateRange === 'future' && value < today
    ? createFailure('This can’t be before today.', '不能早于今天。')
    : {value};
};

/** Normalizes one non-blank `answer`, or explains why `field` rejects it. */
export const parseAnswer = (
  field: FieldRules,
  answer: Answer,
  today: LocalDate,
): ParseResult<Answer> => {
  const rawText = String(answer);
  const optionValues = field.options?.map(({value}) => value) ?? [];
  switch (field.type) {
    case 'text':
    case 'long_text':
      return parseFreeText(
        rawText,
        field.maxLength ?? DEFAULT_MAX_LENGTHS[field.type],
      );
    case 'number':
      return parseNumber(rawText, field);
    case 'date':
      return parseDate(rawText, field, today);
    case 'id_number':
      return parseIdNumber(rawText, today);
    case 'mobile':
      return parseMobile(rawText);
    case 'yes_no':
      return typeof answer === 'boolean'
        ? {value: answer}
        : {errorMessage: CHOICE_REQUIRED};
    case 'single_choice':
      return optionValues.includes(rawText)
        ? {value: rawText}
        : {errorMessage: CHOICE_REQUIRED};
    case 'multiple_choice':
      return Array.isArray(answer) &&
        answer.every(value => optionValues.includes(value))
        ? {value: optionValues.filter(value => answer.includes(value))}
        : {errorMessage: CHOICE_REQUIRED};
  }
};
