import type {z} from 'zod';
import {accountCalls} from '../../domain/account/calls';
import type {Call, CallGroup} from '../../domain/call';
import {homeCalls} from '../../domain/home/calls';
import {hospitalCalls, patientCalls} from '../../domain/hospitals/calls';
import type {Language} from '../../domain/language';
import {paymentCalls} from '../../domain/payments/calls';

export const CALLS = {
  home: homeCalls,
  account: accountCalls,
  patients: patientCalls,
  hospitals: hospitalCalls,
  payments: paymentCalls,
};

export interface LocalFile {
  uri: string;
  name: string;
  type: string;
}

export interface CallOptions {
  token?: string;
  language?: Language;
  idempotencyKey?: string;
  /** What a call with a `filePart` uploads. */
  file?: LocalFile | Blob;
  onProgress?(fraction: number): void;
  onServerTime?(time: Date): void;
}

type Calls<Group extends CallGroup> = {
  [Name in keyof Group]: (
    input: z.input<Group[Name]['input']>,
    options?: CallOptions,
  ) => Promise<z.output<Group[Name]['output']>>;
};

/** The backend as the app sees it: a small group of calls for each area. They reject with `ApiError`. */
export type Api = {[Area in keyof typeof CALLS]: Calls<(typeof CALLS)[Area]>};

export type AnyCall = (input: Record<string, unknown>, options?: CallOptions) => Promise<unknown>;

/** An `Api` with its types set aside, for code that treats every call alike. */
export type AnyApi = Record<string, Record<string, AnyCall>>;

export const buildApi = (build: (call: Call, area: string, name: string) => AnyCall) =>
  Object.fromEntries(
    Object.entries<CallGroup>(CALLS).map(([area, calls]) => [
      area,
      Object.fromEntries(
        Object.entries(calls).map(([name, call]) => [name, build(call, area, name)]),
      ),
    ]),
  ) as unknown as Api;

/** The same `Api`, with something done around every call. */
export const wrapApi = (api: Api, wrap: (send: AnyCall, call: Call) => AnyCall): Api =>
  buildApi((call, area, name) => wrap((api as unknown as AnyApi)[area]?.[name] as AnyCall, call));
