import {z} from 'zod';
import {
  byId,
  createListSchema,
  noContent,
  noInput,
  type EndpointGroup,
} from '../endpoint';
import {
  accountMove,
  codeSentResponse,
  createIdentityClaimSchema,
  identityStatus,
  newSession,
  signInRequest,
  user,
} from './schemas';

export const accountEndpoints = {
  requestCode: {
    summary: 'Send a one-time sign-in code by SMS',
    method: 'post',
    path: '/auth/code',
    access: 'guest',
    input: signInRequest.pick({phone: true}),
    output: codeSentResponse,
  },
  signIn: {
    summary: 'Exchange a code for a session',
    method: 'post',
    path: '/auth/verify',
    access: 'guest',
    input: signInRequest,
    output: newSession,
  },
  signOut: {
    summary: 'End this session',
    method: 'post',
    path: '/auth/sign-out',
    access: 'visitor',
    input: noInput,
    ...noContent,
  },
  getCurrentUser: {
    summary: 'The signed-in account',
    method: 'get',
    path: '/me',
    access: 'visitor',
    input: noInput,
    output: user,
  },
  openCheck: {
    summary: 'Consent to a face check and open one with the identity provider',
    method: 'post',
    path: '/identity',
    access: 'visitor',
    input: createIdentityClaimSchema(),
    output: z.object({url: z.url()}),
  },
  getIdentityStatus: {
    summary:
      'The verification status. Responds 423 while verification is locked',
    method: 'get',
    path: '/identity/status',
    access: 'visitor',
    input: noInput,
    output: identityStatus,
  },
  listAccountMoves: {
    summary: 'Requests to move this account to another phone number',
    method: 'get',
    path: '/me/moves',
    access: 'verified',
    input: noInput,
    output: createListSchema(accountMove),
  },
  refuseMove: {
    summary: 'Refuse to move this account',
    method: 'post',
    path: '/me/moves/:id/refuse',
    access: 'verified',
    input: byId,
    ...noContent,
  },
} as const satisfies EndpointGroup;
