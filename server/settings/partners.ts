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

const mapPartnerIds = <Name extends string, Value>(
  entry: (id: PartnerId) => [Name, Value],
) => Object.fromEntries(PARTNER_IDS.map(entry)) as Record<Name, Value>;

const toPrefix = (id: PartnerId) => id.toUpperCase() as Uppercase<PartnerId>;

const hospital = z.object({
  id: hospitalId,
  url: httpsUrl,
  keys: z.array(signingKey).min(1),
});

const hasUniqueIds = (hospitals: Partner[]) =>
  new Set([...PARTNER_IDS, ...hospitals.map(({id}) => id)]).size ===
  PARTNER_IDS.length + hospitals.length;

/** Two partners with the same key could sign as each other. */
const rejectSharedKeys = (
  {hospitals, ...others}: Record<PartnerId, Partner> & {hospitals: Partner[]},
  context: z.RefinementCtx,
) => {
  const partnerIdsByKey = new Map<string, string>();
  for (const partner of [...Object.values(others), ...hospitals]) {
    for (const key of partner.keys) {
      const ownerId = partnerIdsByKey.get(key) ?? partner.id;
      partnerIdsByKey.set(key, ownerId);
      if (ownerId !== partner.id) {
        context.addIssue({
          code: 'custom',
          path: [
            hospitals.includes(partner)
              ? 'HOSPITALS'
              : `${partner.id.toUpperCase()}_KEYS`,
          ],
          message: `${partner.id} must not share a key with ${ownerId}`,
        });
      }
    }
  }
};

export const partnerSettings = z
  .object({
    ...mapPartnerIds(id => [`${toPrefix(id)}_URL`, httpsUrl]),
    ...mapPartnerIds(id => [
      `${toPrefix(id)}_KEYS`,
      spaceSeparated(signingKey, 1),
    ]),
    HOSPITALS: json(
      z
        .array(hospital)
        .refine(hasUniqueIds, 'must give each partner its own id'),
    ),
  })
  .transform((env, context) => {
    const partners = {
      ...mapPartnerIds((id): [PartnerId, Partner] => [
        id,
        {
          id,
          url: env[`${toPrefix(id)}_URL`],
          keys: env[`${toPrefix(id)}_KEYS`],
        },
      ]),
      hospitals: env.HOSPITALS,
    };
    rejectSharedKeys(partners, context);
    return partners;
  });

export type Partners = z.output<typeof partnerSettings>;
