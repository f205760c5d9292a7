import {z} from 'zod';
import {isStorable, type Wording} from './language';
import {invalidInput} from './refusal';

/** What a person typed, tidied, or why it cannot be taken. */
export type Reading<Value = string> = {value: Value} | {problem: Wording};

export const REQUIRED: Wording = {en: 'Please fill this in.', zh: '请填写此项。'};

const UNREADABLE: Wording = {
  en: 'This contains a character that can’t be saved. Please type it again.',
  zh: '含有无法保存的字符，请重新输入。',
};

const tooLong = (most: number | bigint): Wording => ({
  en: `Use at most ${most} characters.`,
  zh: `最多 ${most} 个字符。`,
});

/** Direction marks and zero-width characters, which come along when pasting. */
export const withoutInvisibles = (typed: string): string =>
  typed.replace(/[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '');

/** For numbers and codes, never names: half-width and upper case, without spaces or hyphens. */
export const compact = (typed: string): string =>
  withoutInvisibles(typed)
    .normalize('NFKC')
    .replace(/[\s\u2010-\u2015\u2212-]/g, '')
    .toUpperCase();

/** Makes a reader into the one schema that both the form and the server use. */
export const typedField = <Value>(read: (typed: string) => Reading<Value>) =>
  z.string().transform((typed, context) => {
    const reading = isStorable(typed) ? read(typed) : {problem: UNREADABLE};
    if ('problem' in reading) {
      context.issues.push({code: 'custom', input: typed, params: reading});
      return z.NEVER;
    }
    return reading.value;
  });

export const readText = (
  typed: string,
  most: number,
  {mayBeEmpty = false} = {},
): Reading => {
  const value = typed.trim();
  if (!value && !mayBeEmpty) {
    return {problem: REQUIRED};
  }
  return Array.from(value).length > most ? {problem: tooLong(most)} : {value};
};

export const freeText = (most: number, options?: {mayBeEmpty: boolean}) =>
  typedField(typed => readText(typed, most, options));

export const problemOf = (
  issue: z.core.$ZodIssue | z.core.$ZodRawIssue,
): Wording => {
  if (issue.code === 'custom' && issue.params?.problem) {
    return issue.params.problem;
  }
  if (issue.code === 'too_big') {
    return issue.origin === 'string'
      ? tooLong(issue.maximum)
      : {en: `The limit is ${issue.maximum}.`, zh: `上限为 ${issue.maximum}。`};
  }
  return {en: 'This is missing or not valid.', zh: '此项缺失或格式不正确。'};
};

/** Refuses bad input with each field's problem. */
export const parseInput = <Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> => {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw invalidInput(
      Object.fromEntries(
        result.error.issues
          .slice(0, 100)
          .map(issue => [issue.path.join('.'), problemOf(issue)]),
      ),
    );
  }
  return result.data;
};
