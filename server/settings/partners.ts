import {z} from 'zod';
import {hospitalId} from '../../domain/hospitals/schemas';
import {httpsUrl, json, signingKey, spaceSeparated} from './fields';

export interface Partner {
  id: string;
  url: string;
  /** Messages are signed with every key and accepted with any, so keys can be rotated. */
  keys: string[];
}

/** Each is set by `<ID>_URL` and `<ID>_KEYS`. */
export const PARTNER_IDS = [
  'portal',
  'identity',
  'bank',
  'social_insurance',
  'medical_insurance',
  'provident_fund',
  'traffic',
  'water',
  'gas',
  'cable',
  'mobile',
] as const;
export type PartnerId = (typeof PARTNER_IDS)[number];

const forEachPartner = <Name extends string, Value>(
  entry: (id: PartnerId) => [Name, Value],
) => Object.fromEntries(PARTNER_IDS.map(entry)) as Record<Name, Value>;

const upper = (id: PartnerId) => id.toUpperCase() as Uppercase<PartnerId>;

const hospital = z.object({
  id: hospitalId,
  url: httpsUrl,
  keys: z.array(signingKey).min(1),
});

const haveOwnIds = (hospitals: Partner[]) =>
  new Set([...PARTNER_IDS, ...hospitals.map(({id}) => id)]).size ===
  PARTNER_IDS.length + hospitals.length;

export const partnerSettings = z
  .object({
    ...forEachPartner(id => [`${upper(id)}_URL`, httpsUrl]),
    ...forEachPartner(id => [
      `${upper(id)}_KEYS`,
      spaceSeparated(signingKey, 1),
    ]),
    HOSPITALS: json(
      z.array(hospital).refine(haveOwnIds, 'must give each partner its own id'),
    ),
  })
  .transform(env => ({
    ...forEachPartner((id): [PartnerId, Partner] => [
      id,
      {id, url: env[`${upper(id)}_URL`], keys: env[`${upper(id)}_KEYS`]},
    ]),
    hospitals: env.HOSPITALS,
  }));

export type Partners = z.output<typeof partnerSettings>;
