import {
  normalizeCode,
  createFieldSchema,
  type ParseResult,
} from '../validation';

export const parseMobile = (rawText: string): ParseResult => {
  const value = normalizeCode(rawText)
    .replace(/[()]/g, '')
    .replace(/^(\+86|0086|86(?=\d{11}$))/, '');
  if (/^1[3-9]\d{9}$/.test(value)) {
    return {value};
  }
  if (/^(\+|00)/.test(value)) {
    return {
      errorMessage: {
        en: 'Only mainland China (+86) mobile numbers can be used.',
        zh: '仅支持中国大陆（+86）手机号。',
      },
    };
  }
  if (value.startsWith('0')) {
    return {
      errorMessage: {
        en: 'That looks like a landline. Enter a mobile number.',
        zh: '这是固定电话号码，请输入手机号。',
      },
    };
  }
  return {
    errorMessage: {
      en: 'A mobile number has 11 digits and starts with 13 to 19.',
      zh: '手机号为 11 位数字，以 13 至 19 开头。',
    },
  };
};

export const mobileField = createFieldSchema(parseMobile);

export const maskMobile = (mobile: string): string =>
  `${mobile.slice(0, 3)}****${mobile.slice(-4)}`;
