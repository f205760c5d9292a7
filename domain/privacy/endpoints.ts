import {z} from 'zod';
import {
  createListSchema,
  noContent,
  noInput,
  pageRequest,
  type EndpointGroup,
} from '../endpoint';
import {
  accessKind,
  accessLogEntry,
  consent,
  consentKind,
  dataExport,
} from './schemas';

const consentList = createListSchema(consent);

export const privacyEndpoints = {
  listConsents: {
    summary: 'The latest record of each consent that the user has given',
    method: 'get',
    path: '/me/consents',
    access: 'visitor',
    input: noInput,
    output: consentList,
  },
  giveConsent: {
    summary: 'Record a consent, unless it is already active',
    method: 'put',
    path: '/me/consents/:kind',
    access: 'visitor',
    input: z.object({kind: consentKind}),
    output: consentList,
  },
  withdrawConsent: {
    summary: 'Withdraw a consent and stop the processing that depends on it',
    method: 'delete',
    path: '/me/consents/:kind',
    access: 'visitor',
    input: z.object({kind: consentKind}),
    output: consentList,
  },
  listAccessLog: {
    summary: 'Sign-ins, record reads and data transfers, newest first',
    method: 'get',
    path: '/me/access-log',
    access: 'visitor',
    input: pageRequest.extend({kind: accessKind.optional()}),
    output: createListSchema(accessLogEntry),
  },
  exportData: {
    summary: 'All data stored about the user',
    method: 'get',
    path: '/me/export',
    access: 'visitor',
    input: noInput,
    output: dataExport,
  },
  listDeletionBlockers: {
    summary: 'The reasons why the account cannot be deleted yet',
    method: 'get',
    path: '/me/deletion-blockers',
    access: 'visitor',
    input: noInput,
    output: createListSchema(z.object({reason: z.string()})),
  },
  deleteAccount: {
    summary:
      'Erase the account. Responds 409 while a booking, application, payment or refund is open',
    method: 'delete',
    path: '/me',
    access: 'visitor',
    input: noInput,
    ...noContent,
  },
} as const satisfies EndpointGroup;
