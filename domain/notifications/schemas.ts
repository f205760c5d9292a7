import {z} from 'zod';
import {rowId} from '../endpoint';
import {instant} from '../time';

/** The entity that a notification opens. */
export const subject = z.object({
  type: z.enum([
    'application',
    'appointment',
    'waitlist',
    'payment',
    'account',
  ]),
  id: rowId,
});
export type Subject = z.infer<typeof subject>;

export const notification = z.object({
  id: rowId,
  /** The event type, such as `hold_expired`. */
  kind: z.string(),
  title: z.string(),
  body: z.string(),
  subject,
  read: z.boolean(),
  /** True after a phone has acknowledged receiving it. */
  delivered: z.boolean(),
  createdAt: instant,
});
export type Notification = z.infer<typeof notification>;
