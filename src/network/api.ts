import type {z} from 'zod';
import {accountEndpoints} from '../../domain/account/endpoints';
import type {Endpoint, EndpointGroup} from '../../domain/endpoint';
import {homeEndpoints} from '../../domain/home/endpoints';
import {
  hospitalEndpoints,
  patientEndpoints,
} from '../../domain/hospitals/endpoints';
import type {Language} from '../../domain/language';
import {paymentEndpoints} from '../../domain/payments/endpoints';
import {matterEndpoints} from '../../domain/matters/endpoints';
import {recordEndpoints} from '../../domain/records/endpoints';
import {billEndpoints} from '../../domain/bills/endpoints';
import {busEndpoints} from '../../domain/buses/endpoints';
import {notificationEndpoints} from '../../domain/notifications/endpoints';
import {privacyEndpoints} from '../../domain/privacy/endpoints';
import {mailEndpoints} from '../../domain/mail/endpoints';

export const ENDPOINTS = {
  home: homeEndpoints,
  account: accountEndpoints,
  patients: patientEndpoints,
  hospitals: hospitalEndpoints,
  payments: paymentEndpoints,
  matters: matterEndpoints,
  records: recordEndpoints,
  bills: billEndpoints,
  buses: busEndpoints,
  notifications: notificationEndpoints,
  privacy: privacyEndpoints,
  mail: mailEndpoints,
};

export interface LocalFile {
  uri: string;
  name: string;
  type: string;
}

export interface RequestOptions {
  token?: string;
  language?: Language;
  idempotencyKey?: string;
  /** The file to upload, for an endpoint with a `filePart`. */
  file?: LocalFile | Blob;
  onProgress?(fraction: number): void;
  onServerTime?(time: Date): void;
}

type ApiGroup<Group extends EndpointGroup> = {
  [Name in keyof Group]: (
    input: z.input<Group[Name]['input']>,
    options?: RequestOptions,
  ) => Promise<z.output<Group[Name]['output']>>;
};

/** The backend client: one method for each endpoint, grouped by area. Methods reject with `ApiError`. */
export type Api = {
  [Area in keyof typeof ENDPOINTS]: ApiGroup<(typeof ENDPOINTS)[Area]>;
};

export type UntypedRequest = (
  input: Record<string, unknown>,
  options?: RequestOptions,
) => Promise<unknown>;

/** An untyped `Api`, for code that handles all endpoints generically. */
export type UntypedApi = Record<string, Record<string, UntypedRequest>>;

export const buildApi = (
  build: (endpoint: Endpoint, area: string, name: string) => UntypedRequest,
) =>
  Object.fromEntries(
    Object.entries<EndpointGroup>(ENDPOINTS).map(([area, endpoints]) => [
      area,
      Object.fromEntries(
        Object.entries(endpoints).map(([name, endpoint]) => [
          name,
          build(endpoint, area, name),
        ]),
      ),
    ]),
  ) as unknown as Api;

/** Returns a copy of `api` with `wrap` applied to every method. */
export const wrapApi = (
  api: Api,
  wrap: (send: UntypedRequest, endpoint: Endpoint) => UntypedRequest,
): Api =>
  buildApi((endpoint, area, name) =>
    wrap(
      (api as unknown as UntypedApi)[area]?.[name] as UntypedRequest,
      endpoint,
    ),
  );
