import type {Partners} from '../settings/partners';
import {connectBank} from './bank';
import {connectHospitals} from './hospitals';
import {connectIdentityProvider} from './identityProvider';
import {createWebhookRouter} from './webhooks';
import {connectPortal} from './portal';
import {connectRecordHolders} from './recordHolders';
import {connectUtilities} from './utilities';

/** Creates the adapter for each partner, and the router for their webhooks. */
export const connectUpstream = (partners: Partners) => ({
  partners,
  webhooks: createWebhookRouter(),
  identity: connectIdentityProvider(partners),
  bank: connectBank(partners),
  hospitals: connectHospitals(partners),
  portal: connectPortal(partners),
  records: connectRecordHolders(partners),
  utilities: connectUtilities(partners),
});

export type Upstream = ReturnType<typeof connectUpstream>;
