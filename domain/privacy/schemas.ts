import {z} from 'zod';
import {instant} from '../time';

export const consentKind = z.enum([
  'privacy_notice',
  'face_check',
  'health_data',
  'child_data',
]);
export type ConsentKind = z.infer<typeof consentKind>;

export const consent = z.object({
  kind: consentKind,
  givenAt: instant,
  withdrawnAt: instant.optional(),
});
export type Consent = z.infer<typeof consent>;

export const accessKind = z.enum(['sign_in', 'record_read', 'data_sent']);
export type AccessKind = z.infer<typeof accessKind>;

export const accessLogEntry = z.object({
  id: z.string(),
  kind: accessKind,
  description: z.string(),
  at: instant,
});
export type AccessLogEntry = z.infer<typeof accessLogEntry>;

/** Each area adds its own sections beside `exportedAt`. */
export const dataExport = z.looseObject({exportedAt: instant});
export type DataExport = z.infer<typeof dataExport>;
