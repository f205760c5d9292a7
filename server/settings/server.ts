import {z} from 'zod';
import {SECOND} from '../../domain/time';
import {count, httpsUrl, port, secretKey, spaceSeparated, text} from './fields';

const origin = httpsUrl.transform(address => new URL(address).origin);

const proxyAddress = z
  .union(
    [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')],
    'must be an IP address, a CIDR range or "loopback"',
  )
  .refine(address => !address.endsWith('/0'), 'must not match every address');

export const databaseSettings = z.object({
  DATABASE_URL: z.url({protocol: /^postgres(ql)?$/}),
});

export const keySettings = z.object({
  ENCRYPTION_KEYS: spaceSeparated(secretKey, 1),
  HASH_KEY: secretKey,
});

export const serverSettings = z
  .object({
    ...databaseSettings.shape,
    ...keySettings.shape,
    DATABASE_POOL_SIZE: count.default(10),
    HOST: text.default('127.0.0.1'),
    PORT: port.default(3000),
    METRICS_HOST: text.default('127.0.0.1'),
    METRICS_PORT: port.optional(),
    SHUTDOWN_DELAY_SECONDS: z.coerce.number().min(0).max(300).default(0),
    PUBLIC_URL: httpsUrl,
    TRUSTED_PROXIES: spaceSeparated(proxyAddress).default([]),
    WEB_ORIGINS: spaceSeparated(origin, 1),
    FRAME_ANCESTORS: spaceSeparated(text).default(["'none'"]),
    LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
    CODES_PER_ADDRESS_HOUR: count.default(2000),
    SLOT_RELEASE_TIME: z.iso.time({precision: -1}).default('07:00'),
    REGION_NAME: text,
    REGION_NAME_EN: text.optional(),
    OPERATOR_NAME: text,
    OPERATOR_NAME_EN: text.optional(),
    SERVICE_COUNTER: text,
    SERVICE_COUNTER_EN: text.optional(),
    SERVICE_HOTLINE: text.default('12345'),
    INSURER_HOTLINE: text.default('12393'),
    FILING_NUMBER: text,
  })
  .transform(env => ({
    databaseUrl: env.DATABASE_URL,
    poolSize: env.DATABASE_POOL_SIZE,
    host: env.HOST,
    port: env.PORT,
    metrics:
      env.METRICS_PORT === undefined
        ? undefined
        : {host: env.METRICS_HOST, port: env.METRICS_PORT},
    shutdownDelay: env.SHUTDOWN_DELAY_SECONDS * SECOND,
    publicUrl: env.PUBLIC_URL.replace(/\/$/, ''),
    trustedProxies: env.TRUSTED_PROXIES,
    webOrigins: [new URL(env.PUBLIC_URL).origin, ...env.WEB_ORIGINS],
    frameAncestors: env.FRAME_ANCESTORS,
    logLevel: env.LOG_LEVEL,
    encryptionKeys: env.ENCRYPTION_KEYS,
    hashKey: env.HASH_KEY,
    codesPerAddressHour: env.CODES_PER_ADDRESS_HOUR,
    slotReleaseTime: env.SLOT_RELEASE_TIME,
    region: {
      name: {zh: env.REGION_NAME, en: env.REGION_NAME_EN},
      operator: {zh: env.OPERATOR_NAME, en: env.OPERATOR_NAME_EN},
      serviceCounter: {zh: env.SERVICE_COUNTER, en: env.SERVICE_COUNTER_EN},
      serviceHotline: env.SERVICE_HOTLINE,
      insurerHotline: env.INSURER_HOTLINE,
      filingNumber: env.FILING_NUMBER,
    },
  }));

export type Settings = z.output<typeof serverSettings>;
