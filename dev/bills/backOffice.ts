import {z} from 'zod';
import {billType, type BillType} from '../../domain/bills/schemas';
import type {Page} from '../../domain/endpoint';
import {defineBackOfficeEndpoint} from '../backOffice/endpoint';

export interface UtilityAccount {
  type: BillType;
  accountNo: string;
  dueFen: number;
}

export const billBackOffice = {
  setBill: defineBackOfficeEndpoint<UtilityAccount>(
    'post',
    '/bills',
  )({type: billType, accountNo: z.string(), dueFen: z.int()}),
  listBills: defineBackOfficeEndpoint<Page<UtilityAccount>>(
    'get',
    '/bills',
  )({}),
  getCredit: defineBackOfficeEndpoint<{creditedFen: number}>(
    'get',
    '/credits/:paymentId',
  )({paymentId: z.string()}),
};
