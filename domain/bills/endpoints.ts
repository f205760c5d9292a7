import {
  byId,
  createListSchema,
  noContent,
  noInput,
  type EndpointGroup,
} from '../endpoint';
import {accountLabel, billAccount, billDue, newBillAccount} from './schemas';

export const billEndpoints = {
  listAccounts: {
    summary: 'The resident’s saved bill accounts, oldest first',
    method: 'get',
    path: '/bill-accounts',
    access: 'verified',
    input: noInput,
    output: createListSchema(billAccount),
  },
  addAccount: {
    summary:
      'Save an account that exists at the utility. An account that is already saved is returned',
    method: 'post',
    path: '/bill-accounts',
    access: 'verified',
    input: newBillAccount,
    output: billAccount,
    status: 201,
  },
  renameAccount: {
    summary: 'Change the label of a saved account',
    method: 'put',
    path: '/bill-accounts/:id',
    access: 'verified',
    input: byId.extend({label: accountLabel}),
    output: billAccount,
  },
  removeAccount: {
    summary: 'Remove a saved account and close its payment in progress',
    method: 'delete',
    path: '/bill-accounts/:id',
    access: 'verified',
    input: byId,
    ...noContent,
  },
  getDue: {
    summary:
      'The amount due at the utility, with the masked holder and address',
    method: 'get',
    path: '/bill-accounts/:id/due',
    access: 'verified',
    input: byId,
    output: billDue,
  },
} as const satisfies EndpointGroup;
