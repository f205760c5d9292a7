import {z} from 'zod';
import {rowId} from '../../domain/endpoint';
import {LANGUAGES} from '../../domain/language';
import {instant} from '../../domain/time';
import {httpsUrl} from '../settings/fields';
import type {Partners} from '../settings/partners';
import {
  createPartnerClient,
  type Messages,
  type PartnerClient,
} from './messages';

const person = z.object({fullName: z.string(), idNumber: z.string()});
const check = z.object({checkId: rowId});

export const checkResult = z.discriminatedUnion('state', [
  z.object({state: z.literal('open')}),
  z.object({
    state: z.literal('passed'),
    by: z.enum(['face', 'counter']),
    at: instant,
  }),
  z.object({
    state: z.literal('failed'),
    failure: z.enum(['face_mismatch', 'name_mismatch']),
    at: instant,
  }),
]);
export type CheckResult = z.infer<typeof checkResult>;

export const toIdentityProvider = {
  openCheck: {
    type: 'check.open',
    summary: 'Open a face check, on a page that shows the masked phone number',
    data: check.extend({
      ...person.shape,
      phoneMasked: z.string(),
      language: z.enum(LANGUAGES),
      returnUrl: z.url(),
    }),
    reply: z.object({url: httpsUrl}),
  },
  checkResult: {
    type: 'check.query',
    summary: 'How a check stands',
    data: check,
    reply: checkResult,
  },
  matchPerson: {
    type: 'person.match',
    summary: 'Whether a name belongs to an ID number',
    data: person,
    reply: z.object({matches: z.boolean()}),
  },
} satisfies Messages;

export const fromIdentityProvider = {
  checkChanged: {
    type: 'check.changed',
    summary: 'A check has a result, which the server then asks for',
    data: check,
    reply: z.object({}),
  },
} satisfies Messages;

export type IdentityProvider = PartnerClient<typeof toIdentityProvider>;

export const connectIdentityProvider = (partners: Partners): IdentityProvider =>
  createPartnerClient(partners.identity, toIdentityProvider);
