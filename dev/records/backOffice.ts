import {z} from 'zod';
import {idNumberField} from '../../domain/account/idNumber';
import {newVehicle, type NewVehicle} from '../../domain/records/schemas';
import {defineBackOfficeEndpoint} from '../backOffice/endpoint';

export const HOLDER_IDS = [
  'social_insurance',
  'medical_insurance',
  'provident_fund',
  'traffic',
] as const;
export type HolderId = (typeof HOLDER_IDS)[number];

/** Modes in which a holder's reply is unusable. */
export const FAILURE_MODES = [
  'down',
  'empty',
  'malformed',
  'truncated',
] as const;

export const HOLDER_MODES = [
  'ok',
  'small_pages',
  'not_found',
  ...FAILURE_MODES,
] as const;
export type HolderMode = (typeof HOLDER_MODES)[number];

export const LARGE_HISTORY = {contributionYears: 40, spendCount: 5000};

export const recordsBackOffice = {
  registerVehicle: defineBackOfficeEndpoint<NewVehicle>(
    'post',
    '/vehicles',
  )({...newVehicle.shape, violationCount: z.int().min(0).max(500).default(4)}),
  getHolderState: defineBackOfficeEndpoint<{
    vehicles: (NewVehicle & {violationCount: number})[];
    modes: Partial<Record<HolderId, HolderMode>>;
  }>(
    'get',
    '/record-holders',
  )({}),
  setHolderMode: defineBackOfficeEndpoint(
    'post',
    '/record-holders',
  )({holderId: z.enum(HOLDER_IDS), mode: z.enum(HOLDER_MODES)}),
  setHistorySize: defineBackOfficeEndpoint(
    'post',
    '/record-histories',
  )({
    idNumber: idNumberField(),
    contributionYears: z.int().min(0).max(60),
    spendCount: z.int().min(0).max(20_000),
  }),
};
