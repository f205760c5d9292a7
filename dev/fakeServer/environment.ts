import {hash} from 'node:crypto';
import {PARTNER_IDS} from '../../server/settings/partners';
import {SAMPLE_HOSPITALS} from '../hospitals/samples';
import {SAMPLE_REGION as region} from '../samples/region';

/** Anyone can work these out, which is why only the dev entry uses them. */
const deriveDevKey = (name: string) =>
  hash('sha256', `linban dev ${name}`, 'base64');

export const getPartnerKeys = (partnerId: string) => [
  `whsec_${deriveDevKey(partnerId)}`,
];

export interface Addresses {
  databaseUrl: string;
  apiUrl: string;
  fakeServerUrl: string;
}

/** The settings that point a server at the stand-ins. */
export const buildDevEnvironment = ({
  databaseUrl,
  apiUrl,
  fakeServerUrl,
}: Addresses): Record<string, string> => ({
  DATABASE_URL: databaseUrl,
  PUBLIC_URL: apiUrl,
  WEB_ORIGINS: fakeServerUrl,
  // The browser's stand-in for a web view is a frame.
  FRAME_ANCESTORS: 'http://127.0.0.1:* http://localhost:*',
  ENCRYPTION_KEYS: deriveDevKey('encryption'),
  HASH_KEY: deriveDevKey('hash'),
  REGION_NAME: region.name.zh,
  REGION_NAME_EN: region.name.en,
  OPERATOR_NAME: region.operator.zh,
  OPERATOR_NAME_EN: region.operator.en,
  SERVICE_COUNTER: region.serviceCounter.zh,
  SERVICE_COUNTER_EN: region.serviceCounter.en,
  FILING_NUMBER: region.filingNumber,
  ...Object.fromEntries(
    PARTNER_IDS.flatMap(id => [
      [`${id.toUpperCase()}_URL`, `${fakeServerUrl}/systems/${id}`],
      [`${id.toUpperCase()}_KEYS`, getPartnerKeys(id).join(' ')],
    ]),
  ),
  HOSPITALS: JSON.stringify(
    SAMPLE_HOSPITALS.map(({id}) => ({
      id,
      url: `${fakeServerUrl}/systems/${id}`,
      keys: getPartnerKeys(id),
    })),
  ),
});
