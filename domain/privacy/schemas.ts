import {z} from 'zod';

export const consentKind = z.enum([
  'privacy_notice',
  'face_check',
  'health_data',
  'child_data',
]);
export type ConsentKind = z.infer<typeof consentKind>;

export const accessKind = z.enum(['sign_in', 'record_read', 'data_sent']);
export type AccessKind = z.infer<typeof accessKind>;
