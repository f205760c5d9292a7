import {z} from 'zod';
import {billingPeriod} from '../../domain/bills/schemas';
import {rowId} from '../../domain/endpoint';
import {catalogueText} from '../../domain/language';
import {yuanToFen} from '../../domain/money';
import {instant} from '../../domain/time';
import type {Partners} from '../settings/partners';
import {createPartnerClient, type Messages} from './messages';

const accountNumber = z.object({accountNo: z.string()});

export const toUtility = {
  queryBill: {
    type: 'bill.query',
    summary:
      'Get an account’s holder and amount due in yuan, negative if it is in credit',
    data: accountNumber,
    reply: z.discriminatedUnion('state', [
      z.object({state: z.literal('unknown_account')}),
      accountNumber.extend({
        state: z.literal('found'),
        provider: catalogueText,
        holderName: catalogueText.shape.zh,
        address: catalogueText.optional(),
        period: billingPeriod.optional(),
        amountDue: yuanToFen,
      }),
    ]),
  },
  creditAccount: {
    type: 'bill.credit',
    summary:
      'Credit an amount in yuan. A repeat of `paymentNo` returns the first final result and credits nothing',
    data: accountNumber.extend({
      paymentNo: rowId,
      amount: yuanToFen,
      paidAt: instant,
    }),
    reply: z.object({state: z.enum(['credited', 'processing', 'rejected'])}),
  },
} satisfies Messages;

export const connectUtilities = (partners: Partners) => ({
  water: createPartnerClient(partners.water, toUtility),
  gas: createPartnerClient(partners.gas, toUtility),
  cable: createPartnerClient(partners.cable, toUtility),
  mobile: createPartnerClient(partners.mobile, toUtility),
});
