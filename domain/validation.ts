import {z} from 'zod';
import {isStorable, type LocalizedText} from './language';
import {createValidationError} from './errors';

/** The normalized value of a text input, or its validation error. */
export type ParseResult<Value = string> =
  {value: Value} | {errorMessage: LocalizedText};

export const REQUIRED: LocalizedText = {
  en: 'Please fill this in.',
  zh: '请填写此项。',
};

const UNREADABLE: LocalizedText = {
  en: 'This contains a character that can’t be saved. Please type it again.',
  zh: '含有无法保存的字符，请重新输入。',
};

const createTooLongMessage = (max: number | bigint): LocalizedText => ({
  en: `Use at most ${max} characters.`,
  zh: `最多 ${max} 个字符。`,
});

/** Direction marks and zero-width characters, which come along when pasting. */
export const stripInvisibleCharacters = (rawText: string): string =>
  rawText.replace(
    /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\u3164\ufeff]/g,
    '',
  );

/** Replaces each run of whitespace and control characters with one space. */
export const toSingleLine = (text: string): string =>
  // eslint-disable-next-line no-control-regex -- the control characters are the intended match
  text.replace(/[\s\x00-\x1f\x7f-\x9f]+/g, ' ');

/** For numbers and codes, never names: half-width and upper case, without spaces or hyphens. */
export const normalizeCode = (rawText: string): string =>
  stripInvisibleCharacters(rawText)
    .normalize('NFKC')
    .replace(/[\s\u2010-\u2015\u2212-]/g, '')
    .toUpperCase();

/** Wraps a parser in a zod schema, shared by the form and the server. */
export const createFieldSchema = <Value>(
  read: (rawText: string) => ParseResult<Value>,
) =>
  z.string().transform((rawText, context) => {
    const result = isStorable(rawText)
      ? read(rawText)
      : {errorMessage: UNREADABLE};
    if ('errorMessage' in result) {
      context.issues.push({code: 'custom', input: rawText, params: result});
      return z.NEVER;
    }
    return result.value;
  });

export const parseText = (
  rawText: string,
  max: number,
  {allowEmpty = false} = {},
): ParseResult => {
  const value = rawText.trim();
  if (!value && !allowEmpty) {
    return {errorMessage: REQUIRED};
  }
  return Array.from(value).length > max
    ? {errorMessage: createTooLongMessage(max)}
    : {value};
};

export const createTextSchema = (
  max: number,
  options?: {allowEmpty: boolean},
) => createFieldSchema(rawText => parseText(rawText, max, options));

/**
 * For an array that can be long. `z.array` reports every invalid element, which for a large body
 * exhausts the heap, so the elements after the first invalid one are not parsed.
 */
export const stopAtFirstInvalidElement = <Schema extends z.ZodArray<z.ZodType>>(
  schema: Schema,
) =>
  z.preprocess((value: z.input<Schema>) => {
    if (!Array.isArray(value)) {
      return value;
    }
    const index = value.findIndex(
      element => !schema.element.safeParse(element).success,
    );
    return index < 0 ? value : value.slice(0, index + 1);
  }, schema);

export const getIssueMessage = (
  issue: z.core.$ZodIssue | z.core.$ZodRawIssue,
): LocalizedText => {
  if (issue.code === 'custom' && issue.params?.errorMessage) {
    return issue.params.errorMessage;
  }
  if (issue.code === 'too_big') {
    return issue.origin === 'string'
      ? createTooLongMessage(issue.maximum)
      : {en: `The limit is ${issue.maximum}.`, zh: `上限为 ${issue.maximum}。`};
  }
  return {en: 'This is missing or not valid.', zh: '此项缺失或格式不正确。'};
};

/** Throws a 400 error with a message for each invalid field of `input`. */
export const parseInput = <Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> => {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw createValidationError(
      Object.fromEntries(
        result.error.issues
          .slice(0, 100)
          .map(issue => [issue.path.join('.'), getIssueMessage(issue)]),
      ),
    );
  }
  return result.data;
};
