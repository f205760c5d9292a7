import {z} from 'zod';
import type {Language, LocalizedText} from './language';
import {instant} from './time';

export const errorResponse = z.object({
  code: z.string(),
  reason: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  unlockAt: instant.optional(),
});
export type ErrorResponse = z.infer<typeof errorResponse>;

interface Details {
  fields?: Record<string, LocalizedText>;
  unlockAt?: Date;
  retryAfterSeconds?: number;
}

/** An expected failure, with its HTTP status and a message for the user. */
export class AppError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly reason: LocalizedText,
    readonly details: Details = {},
  ) {
    super(reason.en);
  }

  toResponse(language: Language): ErrorResponse {
    const {fields, unlockAt} = this.details;
    return {
      code: this.code,
      reason: this.reason[language],
      fields:
        fields &&
        Object.fromEntries(
          Object.entries(fields).map(([name, text]) => [name, text[language]]),
        ),
      unlockAt: unlockAt?.toISOString(),
    };
  }
}

export const createValidationError = (fields: Record<string, LocalizedText>) =>
  new AppError(
    400,
    'invalid_input',
    Object.values(fields)[0] ?? {
      en: 'The request could not be read.',
      zh: '无法读取该请求。',
    },
    {fields},
  );

export const createUnauthenticatedError = () =>
  new AppError(401, 'sign_in_required', {
    en: 'Please sign in to continue.',
    zh: '请先登录。',
  });

export const createUnverifiedError = () =>
  new AppError(403, 'verification_required', {
    en: 'Please verify your identity to continue.',
    zh: '请先完成实名认证。',
  });

export const createNotFoundError = () =>
  new AppError(404, 'not_found', {
    en: 'We couldn’t find that.',
    zh: '没有找到相关内容。',
  });

export const createTooLargeError = (limit: string) =>
  new AppError(413, 'too_large', {
    en: `That is too large. The limit is ${limit}.`,
    zh: `内容过大，上限为 ${limit}。`,
  });

export const createRateLimitError = (
  reason: LocalizedText,
  retryAfterSeconds: number,
) => new AppError(429, 'too_many_tries', reason, {retryAfterSeconds});

export const UNAVAILABLE: LocalizedText = {
  en: 'Service temporarily unavailable',
  zh: '服务暂时不可用',
};

export const createUnavailableError = () =>
  new AppError(503, 'unavailable', UNAVAILABLE);

export const requireFound = <Value>(value: Value | null | undefined): Value => {
  if (value === undefined || value === null) {
    throw createNotFoundError();
  }
  return value;
};
