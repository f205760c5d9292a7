import {byId, createListSchema, type EndpointGroup} from '../endpoint';
import {historyRequest, payment, paymentRequest} from './schemas';

export const paymentEndpoints = {
  createPayment: {
    summary: 'Open a payment, or resume the one in progress',
    method: 'post',
    path: '/payments',
    access: 'verified',
    input: paymentRequest,
    output: payment,
    status: 201,
  },
  getPayment: {
    summary: 'One payment. It stays `created` while its result is unknown',
    method: 'get',
    path: '/payments/:id',
    access: 'verified',
    input: byId,
    output: payment,
  },
  listPayments: {
    summary: 'The resident’s payments, newest first',
    method: 'get',
    path: '/payments',
    access: 'verified',
    input: historyRequest,
    output: createListSchema(payment),
  },
  closePayment: {
    summary:
      'Close a payment. If the bank has already charged it, it is returned as `paid`',
    method: 'post',
    path: '/payments/:id/close',
    access: 'verified',
    input: byId,
    output: payment,
  },
} as const satisfies EndpointGroup;
