import {codeSentResponse} from '../account/schemas';
import {noInput, type EndpointGroup} from '../endpoint';
import {emailConfirmation, emailSettings} from './schemas';

export const mailEndpoints = {
  getEmailSettings: {
    summary: 'Whether receipts can be emailed, and the confirmed address',
    method: 'get',
    path: '/me/email',
    access: 'verified',
    input: noInput,
    output: emailSettings,
  },
  requestEmailCode: {
    summary:
      'Send a one-time code to an email address. It cannot be used to sign in',
    method: 'post',
    path: '/me/email/code',
    access: 'verified',
    input: emailConfirmation.pick({address: true}),
    output: codeSentResponse,
  },
  confirmEmail: {
    summary: 'Confirm an address with its code, replacing any previous address',
    method: 'post',
    path: '/me/email',
    access: 'verified',
    input: emailConfirmation,
    output: emailSettings,
  },
  removeEmail: {
    summary: 'Erase the address and stop emailing receipts',
    method: 'delete',
    path: '/me/email',
    access: 'verified',
    input: noInput,
    output: emailSettings,
  },
} as const satisfies EndpointGroup;
