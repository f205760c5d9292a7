import {byId, listOf, type CallGroup} from '../call';
import {historyRequest, payment, paymentRequest} from './schemas';

export const paymentCalls = {
  open: {
    summary: 'Open a payment, or resume the one in progress',
    method: 'post',
    path: '/payments',
    access: 'verified',
    input: paymentRequest,
    output: payment,
    status: 201,
  },
  payment: {
    summary: 'One payment. It stays `created` while its result is unknown',
    method: 'get',
    path: '/payments/:id',
    access: 'verified',
    input: byId,
    output: payment,
  },
  history: {
    summary: 'The resident’s payments, newest first',
    method: 'get',
    path: '/payments',
    access: 'verified',
    input: historyRequest,
    output: listOf(payment),
  },
  close: {
    summary: 'Give up a payment. One that the bank has taken comes back paid',
    method: 'post',
    path: '/payments/:id/close',
    access: 'verified',
    input: byId,
    output: payment,
  },
} as const satisfies CallGroup;
