import {z} from 'zod';
import {checkResult} from '../../domain/account/checkRules';
import {rowId} from '../../domain/endpoint';
import {LANGUAGES} from '../../domain/language';
import {httpsUrl} from '../settings/fields';
import type {Partners} from '../settings/partners';
import {
  createPartnerClient,
  type Messages,
  type PartnerClient,
} from './messages';

const person = z.object({fullName: z.string(), idNumber: z.string()});
const check = z.object({checkId: rowId});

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
    summary: 'The result of a check. An expired or unknown check is `open`',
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
    summary: 'A check has a result, which the server then queries',
    data: check,
    reply: z.object({}),
  },
} satisfies Messages;

export type IdentityProvider = PartnerClient<typeof toIdentityProvider>;

export const connectIdentityProvider = (partners: Partners): IdentityProvider =>
  createPartnerClient(partners.identity, toIdentityProvider);
