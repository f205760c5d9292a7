import {z} from 'zod';
import type {Language, Wording} from './language';
import {instant} from './time';

export const errorReply = z.object({
  code: z.string(),
  reason: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  unlockAt: instant.optional(),
});
export type ErrorReply = z.infer<typeof errorReply>;

interface Details {
  fields?: Record<string, Wording>;
  unlockAt?: Date;
  retryAfterSeconds?: number;
}

/** An expected "no", worded for the resident. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly reason: Wording,
    readonly details: Details = {},
  ) {
    super(reason.en);
  }

  toReply(language: Language): ErrorReply {
    const {fields, unlockAt} = this.details;
    return {
      code: this.code,
      reason: this.reason[language],
      fields:
        fields &&
        Object.fromEntries(
          Object.entries(fields).map(([name, why]) => [name, why[language]]),
        ),
      unlockAt: unlockAt?.toISOString(),
    };
  }
}

export const invalidInput = (fields: Record<string, Wording>) =>
  new Refusal(
    400,
    'invalid_input',
    Object.values(fields)[0] ?? {
      en: 'The request could not be read.',
      zh: '无法读取该请求。',
    },
    {fields},
  );

export const signInRequired = () =>
  new Refusal(401, 'sign_in_required', {
    en: 'Please sign in to continue.',
    zh: '请先登录。',
  });

export const verificationRequired = () =>
  new Refusal(403, 'verification_required', {
    en: 'Please verify your identity to continue.',
    zh: '请先完成实名认证。',
  });

export const notFound = () =>
  new Refusal(404, 'not_found', {
    en: 'We couldn’t find that.',
    zh: '没有找到相关内容。',
  });

export const tooLarge = (limit: string) =>
  new Refusal(413, 'too_large', {
    en: `That is too large. The limit is ${limit}.`,
    zh: `内容过大，上限为 ${limit}。`,
  });

export const tooManyTries = (reason: Wording, retryAfterSeconds: number) =>
  new Refusal(429, 'too_many_tries', reason, {retryAfterSeconds});

export const UNAVAILABLE: Wording = {
  en: 'Service temporarily unavailable',
  zh: '服务暂时不可用',
};

export const orNotFound = <Value>(value: Value | null | undefined): Value => {
  if (value === undefined || value === null) {
    throw notFound();
  }
  return value;
};
